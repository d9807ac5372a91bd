import { getDeviceTimeZone, type TimeZone } from '@/utils/timeZone';

import { type Day, getDayOf, type LocalDateTime } from './calendar';

// Cached, because every render and save converts the time, and creating an `Intl.DateTimeFormat` is slow.
let timeZone: TimeZone | undefined;

/** Makes the next conversion read the device's time zone again. */
export function resetTimeZone(): void {
  timeZone = undefined;
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  timeZone ??= getDeviceTimeZone();
  return timeZone.toLocalDateTime(instant.getTime());
}

export function toDay(instant: Date): Day {
  return getDayOf(toLocalDateTime(instant));
}
