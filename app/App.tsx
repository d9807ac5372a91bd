import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui';
import { PlatformContext, useDeviceTimeSettings } from '@/hooks/core';
import type { Platform } from '@/platform';

import { ErrorBoundary } from './ErrorBoundary';
import { LockGate } from './lock/LockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { OverlayLayers } from './OverlayLayers';
import { StorageGate } from './storage/StorageGate';

const FONT_SOURCES = {
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  SourceSans3_700Bold,
  Literata_400Regular,
  ...Ionicons.font,
};

export function App({ platform }: { platform: Platform }) {
  useDeviceTimeSettings(platform);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {/* Preloading focuses a hidden field on iOS, which can flash the keyboard at launch. */}
          <KeyboardProvider preload={false}>
            <ThemeProvider>
              <StatusBar style="light" />
              <LockGate>
                <StorageGate>
                  <ErrorBoundary>
                    <OverlayLayers>
                      <RootNavigator />
                    </OverlayLayers>
                  </ErrorBoundary>
                </StorageGate>
              </LockGate>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
