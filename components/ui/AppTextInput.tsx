import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, FONT_SCALE_LIMIT, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ label, hasError, style, onFocus, onBlur, ...props }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      // Autofill services would otherwise receive other people's names and addresses.
      autoComplete="off"
      importantForAutofill="no"
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {
          color: colors.text,
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : validBorderColor,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    minWidth: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 88, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
