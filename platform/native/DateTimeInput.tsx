import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { AppState, Keyboard, Platform, Pressable, View } from 'react-native';

import type { DateTimeInputProps } from '@/platform/pickers';
import { getDeviceTimeZone } from '@/utils/timeZone';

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

  // The native picker works in the system's current zone, which can differ from the zone of `Date`.
  function getPickerProps() {
    const { toTimeMs, toLocalDateTime } = getDeviceTimeZone();
    const selectedValue = value ?? defaultValue;
    return {
      mode,
      value: new Date(toTimeMs(mode === 'date' ? `${selectedValue}T12:00` : `2026-01-15T${selectedValue}`)),
      maximumDate: maximumDate ? new Date(toTimeMs(`${maximumDate}T23:59`)) : undefined,
      onValueChange(_event: unknown, instant: Date) {
        const [day, time] = toLocalDateTime(instant.getTime()).split('T');
        onChange(mode === 'date' ? day : time);
      },
    };
  }

  function togglePicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(getPickerProps());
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
          {...getPickerProps()}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={colorScheme}
        />
      )}
    </View>
  );
}
