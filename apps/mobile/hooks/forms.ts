import { zodResolver } from '@hookform/resolvers/zod';
import type { Refusal, Scope } from '@planner/core';
import { useContext, useRef } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { refusalText } from '@/locales/refusals';
import { HouseholdContext } from './household';
import { useAttempt } from './writing';

export type DraftForm<Draft extends FieldValues> = UseFormReturn<Draft>;

/** A form checked by the core's own schema. An amount left out of `initial` starts blank. */
export function useDraft<Draft extends FieldValues>(
  schema: ZodType<unknown, Draft>,
  initial: DefaultValues<NoInfer<Draft>>,
): DraftForm<Draft> {
  return useForm<Draft>({ defaultValues: initial, resolver: zodResolver(schema, undefined, { raw: true }) });
}

/** Returns the function that shows a refusal beside the field it names, and says whether there was one. */
export function useFieldRefusal<Draft extends FieldValues>(form: DraftForm<Draft>): (refusal: Refusal) => boolean {
  const money = useContext(HouseholdContext)?.money;
  return (refusal) => {
    const { at } = refusal.detail;
    if (!at || get(form.getValues(), at) === undefined) return false;
    form.setError(at as Path<Draft>, { message: refusalText(refusal, money) }, { shouldFocus: true });
    return true;
  };
}

/** Returns the function that checks and saves the form, once. A failure leaves the form filled. */
export function useSubmit<Draft extends FieldValues, Result>(
  form: DraftForm<Draft>,
  save: (scope: Scope, draft: Draft) => Promise<Result>,
  onSaved: (result: Result) => void,
): () => Promise<void> {
  const attempt = useAttempt();
  const onRefused = useFieldRefusal(form);
  const saved = useRef(false);
  const onDone = (result: Result): void => {
    saved.current = true;
    onSaved(result);
  };
  return () =>
    form.handleSubmit((draft) =>
      saved.current ? undefined : attempt((scope) => save(scope, draft), { onDone, onRefused }),
    )();
}
