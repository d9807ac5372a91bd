import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, FormScreen, useEditorForm } from '@/components/form';
import { AppText } from '@/components/ui';
import { t } from '@/constants/text';
import { awayPeriodSchema } from '@/domain/goals';
import { useToday } from '@/hooks/core';
import { useAddAwayPeriod } from '@/hooks/goals';

export function AwayPeriodScreen() {
  const today = useToday();
  const editor = useEditorForm({
    schema: awayPeriodSchema,
    defaultValues: { startDate: today, endDate: today },
    save: useAddAwayPeriod(),
  });
  const { control, getValues, setValue } = editor;
  const startDate = useWatch({ control, name: 'startDate' });

  // The last day follows the first, so that its picker opens on the right month.
  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate);
  }, [startDate, getValues, setValue]);

  return (
    <FormScreen title={t('goals.away.title')} submitLabel={t('common.add')} editor={editor}>
      <AppText color="secondaryText">{t('goals.away.hint')}</AppText>
      <DateTimeField control={control} name="startDate" mode="date" label={t('goals.away.startDate')} />
      <DateTimeField control={control} name="endDate" mode="date" label={t('goals.away.endDate')} />
    </FormScreen>
  );
}
