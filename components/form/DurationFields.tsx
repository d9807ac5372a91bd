import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { t } from '@/constants/text';

import { StepperField } from './StepperField';

const MINUTE_STEP = 5;

/** Steppers for `hours` and `minutes`. Stepping the minutes carries into, and borrows from, the hours. */
export function DurationFields<Values extends FieldValues & { hours?: unknown; minutes?: unknown }>({
  control,
  maxHours,
}: {
  control: Control<Values>;
  maxHours: number;
}) {
  const { field: hoursField } = useController({ control, name: 'hours' as Path<Values> });
  const { field: minutesField } = useController({ control, name: 'minutes' as Path<Values> });
  const hoursInMinutes = Math.round(Math.max(0, Number(hoursField.value) || 0) * 60);

  function setSteppedMinutes(minutes: number) {
    const totalMinutes = hoursInMinutes + minutes;
    hoursField.onChange(Math.floor(totalMinutes / 60));
    minutesField.onChange(totalMinutes % 60);
  }

  return (
    <>
      <StepperField
        control={control}
        name={hoursField.name}
        label={t('activity.editor.hours')}
        max={maxHours}
      />
      <StepperField
        control={control}
        name={minutesField.name}
        label={t('activity.editor.minutes')}
        step={MINUTE_STEP}
        min={-hoursInMinutes}
        max={maxHours * 60 - hoursInMinutes}
        onStep={setSteppedMinutes}
      />
    </>
  );
}
