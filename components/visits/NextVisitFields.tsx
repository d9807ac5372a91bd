import { type Control, type FieldValues, type Path, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form';
import { t } from '@/constants/text';
import { useCurrentDateTime } from '@/hooks/core';

export function NextVisitFields<Values extends FieldValues>({
  control,
  dateName,
  timeName,
}: {
  control: Control<Values>;
  dateName: Path<Values>;
  timeName: Path<Values>;
}) {
  const [date, time] = useWatch({ control, name: [dateName, timeName] });
  const isPast = `${date}T${time}` <= useCurrentDateTime();
  return (
    <>
      <DateTimeField
        control={control}
        name={dateName}
        mode="date"
        label={t('visits.fields.nextVisitDate')}
        isClearable
      />
      {date ? (
        <DateTimeField
          control={control}
          name={timeName}
          mode="time"
          label={t('visits.fields.nextVisitTime')}
          hint={isPast ? t('visits.fields.pastTimeHint') : undefined}
        />
      ) : null}
    </>
  );
}
