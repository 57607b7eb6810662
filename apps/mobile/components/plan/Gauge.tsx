// How a category, or the whole cycle, stands against its plan.
import type { CyclePosition, Gauged, MoneyNotation, Standing } from '@planner/core';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Bar } from '@/components/ui/Bar';
import type { Tone } from '@/constants/theme';
import { t } from '@/locales/i18n';

const STANDING_TONES: Record<Standing, Tone> = { within: 'good', near: 'near', over: 'over', unplanned: 'over' };

export function StandingBadge({ figures: { standing, remaining } }: { figures: Gauged }): ReactElement | null {
  if (standing === 'within') return null;
  return <Badge tone={STANDING_TONES[standing]} label={t(`plan.standing.${remaining === 0 ? 'usedUp' : standing}`)} />;
}

export function GaugeBar({ figures, position }: { figures: Gauged; position: CyclePosition }): ReactElement {
  const markAt = position.timing === 'current' ? position.dayNumber / position.length : undefined;
  return (
    <Bar
      share={figures.usedShare}
      paleShare={figures.billsShare}
      paleTone={figures.afterBills < 0 ? 'over' : undefined}
      markAt={markAt}
      tone={STANDING_TONES[figures.standing]}
    />
  );
}

export function remainderText({ remaining }: Gauged, money: MoneyNotation): string {
  return t(remaining < 0 ? 'plan.overBy' : 'plan.left', { amount: money.show(Math.abs(remaining)) });
}
