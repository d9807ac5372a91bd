import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { t } from '@/constants/text';
import { ValidationError } from '@/domain/validation';
import { usePlatform } from '@/hooks/core';
import { getErrorMessage } from '@/services/errors';

import { useDiscardGuard } from './useDiscardGuard';

interface EditorOptions<Input extends FieldValues> {
  /** The schema that the service also parses with. */
  schema: z.ZodType<unknown, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Unsaved state outside the form's values, which also makes leaving ask first. */
  hasExternalChanges?: boolean;
  /** Receives the values as typed. The screen closes when it resolves. */
  save(input: NoInfer<Input>): Promise<unknown>;
}

export interface EditorState {
  submit(): Promise<void>;
  /** Leaves the screen without asking about unsaved changes. */
  close(): void;
  isSaving: boolean;
  errorMessage: string | null;
}

/** A form that validates beside its fields, saves once, survives a failed write and asks before it discards. */
export function useEditorForm<Input extends FieldValues>({
  schema,
  defaultValues,
  hasExternalChanges = false,
  save,
}: EditorOptions<Input>): EditorState & UseFormReturn<Input> {
  const { haptics } = usePlatform();
  const form = useForm<Input>({ defaultValues, resolver: zodResolver(schema, undefined, { raw: true }) });
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const close = useDiscardGuard(isDirty || hasExternalChanges);
  // Stays true after a successful save, because the form accepts presses while it animates out.
  const hasSaveStartedRef = useRef(false);

  // react-hook-form revalidates only the changed field, but a rule can span several.
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  async function saveValues(input: Input) {
    if (hasSaveStartedRef.current) return;
    hasSaveStartedRef.current = true;
    setSaveErrorMessage(null);
    try {
      await save(input);
      haptics.playFeedback('success');
      close();
    } catch (error) {
      hasSaveStartedRef.current = false;
      if (error instanceof ValidationError && form.getValues(error.fieldName as Path<Input>) !== undefined) {
        form.setError(error.fieldName as Path<Input>, { message: error.userMessage }, { shouldFocus: true });
      } else {
        setSaveErrorMessage(getErrorMessage(error, t('common.errors.saveFailed')));
      }
    }
  }

  return {
    ...form,
    submit: () => form.handleSubmit(saveValues)(),
    close,
    isSaving: isSubmitting,
    errorMessage: Object.keys(errors).length > 0 ? t('common.errors.checkFields') : saveErrorMessage,
  };
}
