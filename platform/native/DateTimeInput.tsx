import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { AppState, Keyboard, Platform, Pressable, View } from 'react-native';

import type { DateTimeInputProps } from '@/platform/pickers';

/** Opens a dialog on Android and expands an inline picker on iOS. */
export function DateTimeInput({
  mode,
  value,
  defaultValue,
  maximumDate,
  label,
  valueText,
  colorScheme,
  onChange,
  children,
}: DateTimeInputProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedValue = value ?? defaultValue;
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? `${selectedValue}T12:00` : `2026-01-15T${selectedValue}`),
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  const isPickerVisible = isExpanded && value !== null;

  // Android's dialog has its own window, above the lock screen. It is dismissed on return rather than on
  // leaving, because a fragment transaction fails once the activity has saved its state.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('change', (state) => {
      // It rejects if the app has left again. The next `active` event retries.
      if (state === 'active') DateTimePickerAndroid.dismiss(mode).catch(() => {});
    });
    return () => subscription.remove();
  }, [mode]);

  function togglePicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps);
    // The inline picker emits no event for the value that it opens on.
    if (value === null) onChange(defaultValue);
    setIsExpanded(!isPickerVisible);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={togglePicker}
        style={({ pressed }) => pressed && { opacity: 0.6 }}
      >
        {children}
      </Pressable>
      {isPickerVisible && (
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={colorScheme}
        />
      )}
    </View>
  );
}
