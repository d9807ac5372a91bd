import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Stepper } from '@/components/form';
import { AppText, Banner, Card, Choices, Field, FieldError, Row } from '@/components/ui';
import { t } from '@/constants/text';
import {
  type AssignmentInput,
  formatReminderOffset,
  getReminderTime,
  MINUTES_BY_UNIT,
  OFFSET_UNITS,
  type OffsetUnit,
  reminderMinutesSchema,
  splitReminderOffset,
} from '@/domain/assignments';
import { formatAppointment, getDayOf, type LocalDateTime } from '@/domain/dates';
import { useCurrentDateTime } from '@/hooks/core';
import { useReminderSettings } from '@/hooks/reminders';

const PRESET_MINUTES = [null, 0, MINUTES_BY_UNIT.hours, MINUTES_BY_UNIT.days, 7 * MINUTES_BY_UNIT.days];

interface CustomOffset {
  /** Typed text is kept as typed. */
  count: number | string;
  unit: OffsetUnit;
}

const DEFAULT_CUSTOM_OFFSET: CustomOffset = { count: 30, unit: 'minutes' };

function ReminderTimeHint({ dueAt, reminderMinutes }: { dueAt: LocalDateTime; reminderMinutes: number }) {
  const currentDateTime = useCurrentDateTime();
  const isKindDisabled = useReminderSettings().data?.disabledKinds.includes('assignment');
  const remindAt = getReminderTime(dueAt, reminderMinutes);
  if (dueAt <= currentDateTime) return <Banner message={t('assignments.reminder.isAssignmentPast')} />;
  if (remindAt <= currentDateTime)
    return <Banner tone="warning" message={t('assignments.reminder.hasPassed')} />;
  if (isKindDisabled) return <Banner tone="warning" message={t('assignments.reminder.isKindDisabled')} />;
  const dateTime = formatAppointment(remindAt, getDayOf(currentDateTime));
  return <Banner icon="notifications" message={t('assignments.reminder.timeHint', { dateTime })} />;
}

interface ReminderOffsetFieldProps {
  control: Control<AssignmentInput>;
  /** Null until a valid date is chosen. */
  dueAt: LocalDateTime | null;
}

export function ReminderOffsetField({ control, dueAt }: ReminderOffsetFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'reminderMinutes' });
  const [customOffset, setCustomOffset] = useState<CustomOffset | null>(
    value === null || PRESET_MINUTES.includes(value) ? null : splitReminderOffset(value),
  );
  const validMinutes = reminderMinutesSchema.safeParse(value).data;

  function changeCustomOffset(offset: CustomOffset) {
    setCustomOffset(offset);
    const isInteger = /^\s*\d+\s*$/.test(String(offset.count));
    onChange(isInteger ? Number(offset.count) * MINUTES_BY_UNIT[offset.unit] : NaN);
  }

  function selectOption(option: number | null | 'custom') {
    if (option === 'custom') return changeCustomOffset(customOffset ?? DEFAULT_CUSTOM_OFFSET);
    setCustomOffset(null);
    onChange(option);
  }

  return (
    <>
      <Field label={t('assignments.fields.reminder')}>
        <Choices
          label={t('assignments.fields.reminder')}
          layout="chips"
          options={[
            ...PRESET_MINUTES.map((minutes) => ({ value: minutes, label: formatReminderOffset(minutes) })),
            { value: 'custom' as const, label: t('assignments.reminder.custom') },
          ]}
          value={customOffset ? 'custom' : value}
          onChange={selectOption}
        />
      </Field>
      {customOffset && (
        <Card>
          <Row gap="sm">
            <AppText variant="strong" isFlexible>
              {t('assignments.reminder.amount')}
            </AppText>
            <Stepper
              ref={ref}
              label={t('assignments.reminder.amount')}
              value={customOffset.count}
              hasError={fieldState.invalid}
              onChange={(count) => changeCustomOffset({ ...customOffset, count })}
            />
          </Row>
          <FieldError message={fieldState.error?.message} />
          <Choices
            label={t('assignments.reminder.unit')}
            options={OFFSET_UNITS.map((unit) => ({
              value: unit,
              label: t(`assignments.reminder.units.${unit}`),
            }))}
            value={customOffset.unit}
            onChange={(unit) => changeCustomOffset({ ...customOffset, unit })}
          />
        </Card>
      )}
      {dueAt !== null && validMinutes !== undefined && (
        <ReminderTimeHint dueAt={dueAt} reminderMinutes={validMinutes} />
      )}
    </>
  );
}
