import { useSyncExternalStore } from 'react';

import { type DevState, devStateChanges, getDevState, updateDevState } from '@/dev/browser/devState';
import { TEST_LOGIN } from '@/dev/firebase/settings';
import { toLocalDateTime } from '@/domain/dates';

import type { DevControls } from './controls';

const MINUTE_MS = 60_000;
const CLOCK_STEP_MINUTES = { '+1 minute': 1, '+1 hour': 60, '+1 day': 1440, '+1 week': 10_080 };

const STATE_OPTIONS: { [Key in keyof DevState]?: { label: string; values: DevState[Key][] } } = {
  isOnline: { label: 'Online', values: [true, false] },
  isDiskFull: { label: 'Disk full', values: [false, true] },
  enrolledLevel: { label: 'Screen lock', values: ['biometric', 'passcode', 'none'] },
  notificationPermission: { label: 'Notifications', values: ['undetermined', 'granted', 'denied'] },
  hasPhotoAccess: { label: 'Photo access', values: [true, false] },
  hasFirebaseSettings: { label: 'Firebase settings', values: [true, false] },
  backupStoreMode: {
    label: 'Backup server',
    values: ['normal', 'slow', 'offline', 'refuse401', 'refuse500'],
  },
};

export function DevPanel({ controls }: { controls: DevControls }) {
  const state = useSyncExternalStore(devStateChanges.subscribe, getDevState);
  return (
    <aside aria-label="Dev panel">
      <h2>Replace the data</h2>
      <button onClick={() => controls.reinstall('empty')}>Fresh install</button>
      <button onClick={() => controls.reinstall('year')}>A realistic year</button>
      <button onClick={() => controls.reinstall('usual')}>Usual set</button>
      <button onClick={() => controls.reinstall('large')}>Large set</button>

      <h2>Clock</h2>
      <label>
        Phone clock
        <input
          type="datetime-local"
          value={toLocalDateTime(controls.platform.clock.getCurrentTime())}
          onChange={(event) => event.target.value >= '2000' && controls.setClock(event.target.value)}
        />
      </label>
      {Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) => (
        <button key={label} onClick={() => controls.advanceClock(minutes * MINUTE_MS)}>
          {label}
        </button>
      ))}
      <button onClick={() => controls.advanceClock(-state.clockOffsetMs)}>Real time</button>

      <h2>Phone</h2>
      {Object.entries(STATE_OPTIONS).map(([key, { label, values }]) => (
        <label key={key}>
          {label}
          <select
            value={String(state[key as keyof DevState])}
            onChange={(event) => updateDevState({ [key]: values[event.target.selectedIndex] })}
          >
            {values.map((value) => (
              <option key={String(value)}>{String(value)}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => controls.simulateBackground(2 * MINUTE_MS)}>Leave for 2 minutes</button>
      <button onClick={() => controls.setAppState('inactive')}>App switcher</button>
      <button onClick={() => controls.setAppState('active')}>Foreground</button>

      <h2>Backup test login</h2>
      <ul>
        <li>{TEST_LOGIN.email}</li>
        <li>{TEST_LOGIN.password}</li>
      </ul>

      <h2>Scheduled notifications</h2>
      <ul>
        {state.scheduledNotifications.slice(0, 5).map(({ identifier, title, triggerTimeMs }) => (
          <li key={identifier}>{`${toLocalDateTime(new Date(triggerTimeMs))} ${title}`}</li>
        ))}
      </ul>

      <h2>Events</h2>
      <ul>
        {state.events.map((description, index) => (
          <li key={index}>{description}</li>
        ))}
      </ul>
    </aside>
  );
}
