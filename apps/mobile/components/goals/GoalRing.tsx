import { MILESTONE_PERCENTS, type GoalRecord, type GoalStanding } from '@planner/core';
import type { ReactElement, ReactNode } from 'react';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { t } from '@/locales/i18n';

export const GOAL_TONES: Record<GoalRecord['status'], Tone> = {
  active: 'primary',
  completed: 'good',
  archived: 'neutral',
};

const TICKS = MILESTONE_PERCENTS.map((mark) => mark / 100);

interface GoalRingProps {
  standing: Pick<GoalStanding, 'goal' | 'percent'>;
  size: number;
  /** Drawn above the percent. */
  children?: ReactNode;
}

export function GoalRing({ standing: { goal, percent }, size, children }: GoalRingProps): ReactElement {
  return (
    <Ring
      // A list reuses its rows, and a ring must not sweep from another goal's figure.
      key={goal.id}
      share={percent / 100}
      ticks={TICKS}
      size={size}
      tone={GOAL_TONES[goal.status]}
      spoken={t('goals.percentSaved', { percent })}
    >
      {children}
      <Text variant="title" style={{ fontSize: size * 0.21, lineHeight: size * 0.26 }}>
        {t('goals.percent', { percent })}
      </Text>
    </Ring>
  );
}
