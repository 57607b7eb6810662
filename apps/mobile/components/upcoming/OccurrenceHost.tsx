import type { OccurrenceKey } from '@planner/core';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { closeOccurrence, useChosenOccurrence, useOccurrence } from '@/hooks/upcoming';
import { t } from '@/locales/i18n';
import { AdjustStep } from './AdjustStep';
import { LinkStep } from './LinkStep';
import { OccurrenceActions } from './OccurrenceActions';

function OccurrenceSheet({ chosen, children }: { chosen: OccurrenceKey; children: ReactNode }): ReactElement | null {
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
      {children}
    </Sheet>
  );
}

/** The one sheet that every occurrence's row opens. `children` are sheets that may have to open on top of it. */
export function OccurrenceHost({ children }: { children: ReactNode }): ReactNode {
  const chosen = useChosenOccurrence((state) => state.chosen);
  const pathname = usePathname();
  useEffect(() => closeOccurrence, [pathname]);
  if (!chosen) return children;
  return (
    <OccurrenceSheet key={`${chosen.recurringId} ${chosen.occurrenceDate}`} chosen={chosen}>
      {children}
    </OccurrenceSheet>
  );
}
