import { isProblem } from '@planner/core';
import type { ReactElement, ReactNode } from 'react';
import type { FieldError, FieldValues, Path } from 'react-hook-form';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import type { DraftForm } from '@/hooks/forms';
import { t } from '@/locales/i18n';

export interface FieldProps<Draft extends FieldValues> {
  form: DraftForm<Draft>;
  name: Path<Draft>;
  label: string;
  hint?: string;
  /** Leaves the label to screen readers, where the row around the field already shows it. */
  bare?: boolean;
}

/** A schema gives the code of a problem. A refusal from the core arrives already in words. */
export function fieldErrorText(error: Pick<FieldError, 'message'> | undefined): string | undefined {
  const message = error?.message;
  return message && isProblem(message) ? t(`problem.${message}`) : message;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  bare?: boolean;
  error?: Pick<FieldError, 'message'>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, bare, error, children }: FieldFrameProps): ReactElement {
  const problem = fieldErrorText(error);
  return (
    <Column gap={4}>
      {!bare && (
        <Text variant="strong" ink="body" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {problem ? (
        <Text variant="caption" ink="moneyOut" role="alert" aria-live="polite">
          {problem}
        </Text>
      ) : null}
      {hint && !problem ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
