import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Platform } from 'react-native';

import {
  AppTextInput,
  type AppTextInputProps,
  Choices,
  type ChoicesProps,
  Field,
  type FieldProps,
  ListCard,
  MonthPicker,
  Row,
  SwitchRow,
} from '@/components/ui';
import { t } from '@/constants/text';

export interface ControlledFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isFlexible,
  ...inputProps
}: ControlledFieldProps<Values> & AppTextInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} isFlexible={isFlexible} errorMessage={fieldState.error?.message}>
      <AppTextInput
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  layout,
  ...fieldProps
}: ControlledFieldProps<Values> & Pick<ChoicesProps<unknown>, 'options' | 'layout'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <Choices
        label={fieldProps.label}
        options={options}
        layout={layout}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function MonthField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <MonthPicker value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <ListCard>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </ListCard>
  );
}

// The decimal pad on iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The inputs for `coordinateFields`. */
export function CoordinateFields<Values extends FieldValues & { lat?: unknown; lng?: unknown }>({
  control,
}: {
  control: Control<Values>;
}) {
  return (
    <Row align="flex-start">
      {(['lat', 'lng'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name as Path<Values>}
          label={t(`common.coordinates.${name}`)}
          keyboardType={SIGNED_KEYBOARD_TYPE}
          isFlexible
        />
      ))}
    </Row>
  );
}
