import type { Scope } from '@planner/core';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { useQuestion } from '@/components/ui/Question';
import { Screen, type FrameProps } from '@/components/ui/Screen';
import { useSubmit, type DraftForm } from '@/hooks/forms';
import { goBack } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { catchBrowserBack, warnBeforeUnload } from '@/platform/window';

/**
 * Asks before typed changes are left behind, or with `stepBack`, turns the system's Back into a step within the form.
 * Returns the dialog to render, and the function that lifts the guard.
 */
function useLeaveGuard<Draft extends FieldValues>(
  form: DraftForm<Draft>,
  stepBack?: () => void,
): [dialog: ReactNode, release: () => void] {
  const navigation = useNavigation();
  const [dialog, ask] = useQuestion();
  const { isDirty } = useFormState({ control: form.control });
  const isFocused = useIsFocused();
  const released = useRef(false);

  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty]);
  useEffect(() => (isDirty && isFocused ? catchBrowserBack(goBack) : undefined), [isDirty, isFocused]);
  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) leave();
    else if (stepBack) stepBack();
    else
      ask({
        title: t('common.discardTitle'),
        text: t('common.discardText'),
        confirm: t('common.discard'),
        cancel: t('common.keepEditing'),
        destructive: true,
        onConfirm: leave,
      });
  });
  return [dialog, () => void (released.current = true)];
}

interface FormScreenProps<Draft extends FieldValues, Result> extends Omit<FrameProps, 'kind' | 'add'> {
  form: DraftForm<Draft>;
  save(scope: Scope, draft: Draft): Promise<Result>;
  /** Goes back by default. */
  onSaved?(result: Result): void;
  saveLabel?: string;
  /** Stands between the Save button and saving, to ask a question first. */
  beforeSave?(submit: () => void): void;
}

/** A screen of fields with Save above the keyboard. `footer` goes above Save. */
export function FormScreen<Draft extends FieldValues, Result>({
  form,
  save,
  onSaved = goBack,
  saveLabel,
  beforeSave,
  footer,
  children,
  ...frame
}: FormScreenProps<Draft, Result>): ReactElement {
  const [dialog, release] = useLeaveGuard(form, frame.onBack);
  const submit = useSubmit(form, save, (result) => {
    release();
    onSaved(result);
  });
  return (
    <Screen
      {...frame}
      footer={
        <>
          {footer}
          <Button label={saveLabel ?? t('common.save')} onPress={beforeSave ? () => beforeSave(submit) : submit} />
        </>
      }
    >
      {children}
      {dialog}
    </Screen>
  );
}
