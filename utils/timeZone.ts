const DAY_MS = 86_400_000;

/** Converts between instants and local times, which are `YYYY-MM-DDTHH:mm`. */
export interface TimeZone {
  name: string;
  toLocalDateTime(timeMs: number): string;
  /** A time that a daylight-saving change skips or repeats resolves to the earlier instant, so no reminder is late. */
  toTimeMs(dateTime: string): number;
}

/**
 * Returns the zone that the device is in now. Hermes caches the zone of `Date` for the life of the process,
 * and React Native never resets that cache. A new `Intl.DateTimeFormat` reads the zone from the system.
 */
export function getDeviceTimeZone(): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });

  /** Returns the local time at `timeMs` as though it were UTC. */
  function toLocalMs(timeMs: number): number {
    const [month, day, year, hour, minute] = formatter.format(timeMs).split(/\D+/).map(Number);
    // Some engines write midnight as 24:00 of the same day.
    return Date.UTC(year, month - 1, day, hour % 24, minute);
  }

  return {
    name: formatter.resolvedOptions().timeZone,
    toLocalDateTime: (timeMs) => new Date(toLocalMs(timeMs)).toISOString().slice(0, 16),
    toTimeMs(dateTime) {
      const localMs = Date.parse(`${dateTime}:00Z`);
      const candidates = [localMs - DAY_MS, localMs + DAY_MS].map(
        (sampleMs) => localMs - (toLocalMs(sampleMs) - sampleMs),
      );
      if (candidates[0] === candidates[1]) return candidates[0];
      const matches = candidates.filter((timeMs) => toLocalMs(timeMs) === localMs);
      return Math.min(...(matches.length > 0 ? matches : candidates));
    },
  };
}
