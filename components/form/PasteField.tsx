import { StyleSheet } from 'react-native';

import { AppTextInput, Field, type FieldProps } from '@/components/ui';

interface PasteFieldProps extends FieldProps {
  value: string;
  onChange(value: string): void;
  placeholder: string;
  errorMessage?: string;
}

/** A text area of fixed height for long pasted text. It has no `maxLength`, which would truncate silently. */
export function PasteField({ value, onChange, placeholder, ...fieldProps }: PasteFieldProps) {
  return (
    <Field {...fieldProps}>
      <AppTextInput
        label={fieldProps.label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        hasError={Boolean(fieldProps.errorMessage)}
        multiline
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ input: { height: 190 } });
