import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useConfirm } from '@/components/ui';
import { t } from '@/constants/text';
import { ValidationError } from '@/domain/validation';
import { usePlatform } from '@/hooks/core';
import { getErrorMessage } from '@/services/errors';

interface EditorOptions<Input extends FieldValues> {
  /** The schema that the service also parses with. */
  schema: z.ZodType<unknown, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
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
  save,
}: EditorOptions<Input>): EditorState & UseFormReturn<Input> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = usePlatform();
  const form = useForm<Input>({ defaultValues, resolver: zodResolver(schema, undefined, { raw: true }) });
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const phaseRef = useRef<'editing' | 'saving' | 'closing'>('editing');

  // react-hook-form revalidates only the changed field, but a rule can span several.
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      phaseRef.current === 'closing' ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  function close() {
    phaseRef.current = 'closing';
    navigation.goBack();
  }

  async function saveValues(input: Input) {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setSaveErrorMessage(null);
    try {
      await save(input);
      haptics.playFeedback('success');
      close();
    } catch (error) {
      phaseRef.current = 'editing';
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
