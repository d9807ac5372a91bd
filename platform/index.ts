import type { CloudBackup } from './backup';
import type { Cryptography } from './cryptography';
import type { AppStateSource, BackButton, Clock, Haptics, Network, SystemSettings, SystemUi } from './device';
import type { FileStore } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { Notifications } from './notifications';
import type { Pickers } from './pickers';
import type { Authentication, ScreenCover } from './security';
import type { Sharing } from './sharing';
import type { SqlProvider } from './sql';

/** Everything that Sheaf needs from the device. The entry point supplies it. */
export interface Platform {
  appState: AppStateSource;
  authentication: Authentication;
  backButton: BackButton;
  /** Null when the build has no Firebase settings. */
  backup: CloudBackup | null;
  clock: Clock;
  cryptography: Cryptography;
  files: FileStore;
  haptics: Haptics;
  network: Network;
  notifications: Notifications;
  pickers: Pickers;
  /** Unencrypted: holds the theme and the text size only. */
  preferences: KeyValueStore;
  screenCover: ScreenCover;
  /** Keys must match `/^[\w.-]+$/`, and values must stay under 2 KB. */
  secrets: KeyValueStore;
  sharing: Sharing;
  sql: SqlProvider;
  systemSettings: SystemSettings;
  systemUi: SystemUi;
}
