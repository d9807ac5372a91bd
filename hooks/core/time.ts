import { useCallback, useLayoutEffect, useSyncExternalStore } from 'react';

import {
  type Day,
  type LocalDateTime,
  resetTimeZone,
  setTimeFormat,
  toDay,
  toLocalDateTime,
} from '@/domain/dates';
import type { Platform } from '@/platform';

import { usePlatform } from './contexts';

/** Renders again when `select(currentTime)` changes. It is evaluated every `intervalMs` and when the app state changes. */
export function useClockValue<Value extends string | number>(
  select: (currentTime: Date) => Value,
  intervalMs = 60_000,
): Value {
  const { clock, appState } = usePlatform();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout>;
      function handleTick() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleTick, intervalMs - (clock.getCurrentTime().getTime() % intervalMs));
        notify();
      }
      handleTick();
      const unsubscribe = appState.subscribe(handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [clock, appState, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getCurrentTime()));
}

export function useToday(): Day {
  return useClockValue(toDay);
}

export function useCurrentDateTime(): LocalDateTime {
  return useClockValue(toLocalDateTime);
}

/** Applies the device's time zone and 24-hour setting at launch and whenever the app state changes. */
export function useDeviceTimeSettings({ clock, appState }: Platform): void {
  useLayoutEffect(() => {
    function applySettings() {
      resetTimeZone();
      setTimeFormat(clock.uses24HourClock());
    }
    applySettings();
    return appState.subscribe(applySettings);
  }, [clock, appState]);
}
