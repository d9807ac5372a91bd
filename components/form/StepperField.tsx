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
  min?: number;
  max?: number;
  /** Receives the value after a button press, instead of `onChange`. */
  onStep?(value: number): void;
}

interface StepperProps extends StepOptions, Pick<AppTextInputProps, 'label' | 'hasError' | 'ref'> {
  /** Typed text is kept as typed, so that the schema can reject it without losing it. */
  value: number | string;
  onChange(value: number | string): void;
}

export function Stepper({
  value,
  onChange,
  onStep = onChange,
  step = 1,
  min = 0,
  max = MAX_COUNT,
  ...inputProps
}: StepperProps) {
  const { label } = inputProps;
  const numericValue = Number(value) || 0;
  const setStepCount = (stepCount: number) => onStep(Math.min(max, Math.max(min, stepCount * step)));
  return (
    <Row gap="sm">
      <IconButton
        variant="secondary"
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={numericValue <= min}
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
  ...stepOptions
}: Pick<ControlledFieldProps<Values>, 'control' | 'name' | 'label'> & StepOptions) {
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
          hasError={fieldState.invalid}
          {...stepOptions}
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
