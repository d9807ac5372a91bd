import * as ExpoHaptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as ExpoNetwork from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, BackHandler, Platform } from 'react-native';

import type {
  AppStateSource,
  BackButton,
  Clock,
  Haptics,
  Network,
  SystemSettings,
  SystemUi,
} from '@/platform/device';

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};

export const appState: AppStateSource = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
};

export const backButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const network: Network = {
  isOnline: async () => (await ExpoNetwork.getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = ExpoNetwork.addNetworkStateListener((state) =>
      listener(state.isConnected !== false),
    );
    return () => subscription.remove();
  },
};

export const haptics: Haptics = {
  playFeedback(kind) {
    const feedback =
      kind === 'success'
        ? ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success)
        : ExpoHaptics.selectionAsync();
    // A device without a vibrator rejects, which must not fail the action that played the feedback.
    feedback.catch(() => {});
  },
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= 31
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
};

export const systemUi: SystemUi = {
  setRootBackgroundColor: (color) => void setBackgroundColorAsync(color),
  hideSplashScreen: () => SplashScreen.hide(),
};
