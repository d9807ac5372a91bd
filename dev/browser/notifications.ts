import type { Notifications, ScheduledNotification } from '@/platform/notifications';
import { createEmitter } from '@/utils/emitter';

import { clock } from './device';
import { getDevState, updateDevState } from './devState';
import { showSystemDialog } from './systemDialog';

const POLL_INTERVAL_MS = 250;

function listOtherNotifications(identifier: string): ScheduledNotification[] {
  return getDevState().scheduledNotifications.filter(
    (notification) => notification.identifier !== identifier,
  );
}

export function createNotifications(): Notifications {
  const taps = createEmitter();
  let tappedIdentifier: string | null = null;
  const tray = Object.assign(document.createElement('section'), {
    className: 'notification-tray',
    ariaLabel: 'System notifications',
  });
  document.body.append(tray);

  function deliverNotification({ identifier, title, body }: ScheduledNotification) {
    updateDevState({ scheduledNotifications: listOtherNotifications(identifier) });
    const banner = Object.assign(document.createElement('button'), { textContent: `${title}\n${body}` });
    banner.onclick = () => {
      banner.remove();
      tappedIdentifier = identifier;
      taps.emit();
    };
    tray.replaceChildren(banner);
  }

  setInterval(() => {
    const currentTimeMs = clock.getCurrentTime().getTime();
    getDevState()
      .scheduledNotifications.filter(({ triggerTimeMs }) => triggerTimeMs <= currentTimeMs)
      .forEach(deliverNotification);
  }, POLL_INTERVAL_MS);

  return {
    getPermission: async () => getDevState().notificationPermission,
    async requestPermission() {
      if (getDevState().notificationPermission === 'undetermined') {
        updateDevState({
          notificationPermission: await showSystemDialog(
            'Notification permission',
            'Allow Sheaf to send notifications?',
            { granted: 'Allow', denied: 'Deny' },
          ),
        });
      }
      return getDevState().notificationPermission;
    },
    listScheduled: async () => getDevState().scheduledNotifications,
    schedule: async (notification) =>
      updateDevState({
        scheduledNotifications: [...listOtherNotifications(notification.identifier), notification],
      }),
    cancel: async (identifier) =>
      updateDevState({ scheduledNotifications: listOtherNotifications(identifier) }),
    async clearAll() {
      updateDevState({ scheduledNotifications: [] });
      tray.replaceChildren();
      tappedIdentifier = null;
    },
    subscribeToTaps(listener) {
      function consumeTap() {
        if (tappedIdentifier !== null) listener(tappedIdentifier);
        tappedIdentifier = null;
      }
      consumeTap();
      return taps.subscribe(consumeTap);
    },
  };
}
