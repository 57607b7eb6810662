import type { OccurrenceKey } from '@planner/core';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { closeOccurrence, useChosenOccurrence, useOccurrence } from '@/hooks/upcoming';
import { t } from '@/locales/i18n';
import { AdjustStep } from './AdjustStep';
import { LinkStep } from './LinkStep';
import { OccurrenceActions } from './OccurrenceActions';

function OccurrenceSheet({ chosen }: { chosen: OccurrenceKey }): ReactElement | null {
  const occurrence = useOccurrence(chosen);
  const [step, setStep] = useState<'link' | 'adjust' | null>(null);
  // Unlinking a date that the schedule no longer has leaves nothing to show.
  useEffect(() => {
    if (occurrence === null) closeOccurrence();
  }, [occurrence]);
  if (!occurrence) return null;

  const { name } = occurrence.item;
  const onDone = (): void => setStep(null);
  return (
    <Sheet title={step ? t(`upcoming.occurrence.${step}Title`, { name }) : name} onClose={closeOccurrence}>
      {step === null && <OccurrenceActions occurrence={occurrence} onStep={setStep} />}
      {step === 'link' && <LinkStep occurrence={occurrence} onDone={onDone} />}
      {step === 'adjust' && <AdjustStep occurrence={occurrence} onDone={onDone} />}
    </Sheet>
  );
}

/** The one sheet that every occurrence's row opens. It goes beside the household's screens. */
export function OccurrenceHost(): ReactElement | null {
  const chosen = useChosenOccurrence((state) => state.chosen);
  const pathname = usePathname();
  useEffect(() => closeOccurrence, [pathname]);
  return chosen && <OccurrenceSheet key={`${chosen.recurringId} ${chosen.occurrenceDate}`} chosen={chosen} />;
}
