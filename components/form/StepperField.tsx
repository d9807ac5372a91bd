import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  AppText,
  AppTextInput,
  type AppTextInputProps,
  Column,
  FieldError,
  IconButton,
  Row,
} from '@/components/ui';
import { MAX_COUNT } from '@/constants/limits';
import { t } from '@/constants/text';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';

import type { ControlledFieldProps } from './fields';

interface StepOptions {
  step?: number;
  max?: number;
}

interface StepperProps extends StepOptions, Pick<AppTextInputProps, 'label' | 'hasError' | 'ref'> {
  /** Typed text is kept as typed, so that the schema can reject it without losing it. */
  value: number | string;
  onChange(value: number | string): void;
}

export function Stepper({ value, onChange, step = 1, max = MAX_COUNT, ...inputProps }: StepperProps) {
  const { label } = inputProps;
  const numericValue = Number(value) || 0;
  const setStepCount = (stepCount: number) => onChange(Math.min(max, Math.max(0, stepCount * step)));
  return (
    <Row gap="sm">
      <IconButton
        variant="secondary"
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={numericValue <= 0}
        onPress={() => setStepCount(Math.ceil(numericValue / step) - 1)}
      />
      <AppTextInput
        value={String(value)}
        onChangeText={onChange}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.input}
        {...inputProps}
      />
      <IconButton
        variant="secondary"
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={numericValue >= max}
        onPress={() => setStepCount(Math.floor(numericValue / step) + 1)}
      />
    </Row>
  );
}

export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  step,
  max,
}: ControlledFieldProps<Values> & StepOptions) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Column gap="xs">
      <Row gap="sm">
        <AppText variant="strong" isFlexible>
          {label}
        </AppText>
        <Stepper
          ref={ref}
          label={label}
          value={value}
          onChange={onChange}
          step={step}
          max={max}
          hasError={fieldState.invalid}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 64,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 19,
  },
});
