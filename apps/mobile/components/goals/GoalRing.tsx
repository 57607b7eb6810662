import { MILESTONE_PERCENTS, type GoalRecord, type GoalStanding } from '@planner/core';
import type { ReactElement } from 'react';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { t } from '@/locales/i18n';

export const GOAL_TONES: Record<GoalRecord['status'], Tone> = {
  active: 'primary',
  completed: 'good',
  archived: 'neutral',
};

interface GoalRingProps {
  standing: Pick<GoalStanding, 'goal' | 'percent' | 'reached'>;
  size: number;
}

export function GoalRing({ standing: { goal, percent, reached }, size }: GoalRingProps): ReactElement {
  return (
    <Ring
      // A list reuses its rows, and a ring must not sweep from another goal's figure.
      key={goal.id}
      share={percent / 100}
      ticks={MILESTONE_PERCENTS.map((mark) => ({ share: mark / 100, lit: reached.includes(mark) }))}
      size={size}
      tone={GOAL_TONES[goal.status]}
      spoken={t('goals.percentSaved', { percent })}
    >
      <Text variant="title" allowFontScaling={false} style={{ fontSize: size * 0.19, lineHeight: size * 0.26 }}>
        {t('goals.percent', { percent })}
      </Text>
    </Ring>
  );
}
