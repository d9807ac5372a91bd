import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, Column, Field, Icon, IconButton, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { type Day, formatRelativeDay, formatTime } from '@/domain/dates';
import { usePlatform, useToday } from '@/hooks/core';
import { useTheme } from '@/hooks/preferences';

import type { ControlledFieldProps } from './fields';

interface DateTimeOptions {
  mode: 'date' | 'time';
  maximumDate?: Day;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** Needs the full width of the form, because iOS expands its picker inline. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  maximumDate,
  isClearable,
  ...fieldProps
}: ControlledFieldProps<Values> & DateTimeOptions) {
  const { DateTimeInput } = usePlatform().pickers;
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value ?? null;
  const { label } = fieldProps;
  const isDate = mode === 'date';

  function getValueText(): string {
    if (!value) return t(isDate ? 'common.chooseDate' : 'common.chooseTime');
    return isDate ? formatRelativeDay(value, today) : formatTime(value);
  }

  return (
    <Field {...fieldProps} focusRef={field.ref} errorMessage={fieldState.error?.message}>
      <Row gap="xs" align="flex-start">
        <Column isFlexible>
          <DateTimeInput
            mode={mode}
            value={value}
            defaultValue={isDate ? today : '09:00'}
            maximumDate={maximumDate}
            label={label}
            valueText={getValueText()}
            colorScheme={colorScheme}
            onChange={field.onChange}
          >
            <Row
              gap="sm"
              style={[
                styles.control,
                {
                  backgroundColor: colors.surface,
                  borderColor: fieldState.invalid ? colors.danger : colors.outline,
                },
              ]}
            >
              <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={20} />
              <AppText color={value ? 'text' : 'secondaryText'} isFlexible>
                {getValueText()}
              </AppText>
            </Row>
          </DateTimeInput>
        </Column>
        {isClearable && value ? (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 48, borderWidth: 1, borderRadius: RADIUS.control, paddingHorizontal: SPACING.md },
});
