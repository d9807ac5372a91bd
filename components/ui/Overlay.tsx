import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { usePlatform, useRequiredContext } from '@/hooks/core';
import { useIsLocked } from '@/hooks/lock';
import { useTheme } from '@/hooks/preferences';

import { useDoubleTapGuard } from './useDoubleTapGuard';

const OverlayCountContext = createContext<[number, Dispatch<SetStateAction<number>>] | null>(null);

export function useIsOverlayOpen(): boolean {
  return useRequiredContext(OverlayCountContext, 'OverlayProvider')[0] > 0;
}

export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <OverlayCountContext value={useState(0)}>
      <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
    </OverlayCountContext>
  );
}

/**
 * Draws sheets and dialogs above `children`, inside the app's view tree. React Native's `Modal`
 * opens a separate window, which the lock could not hide.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  return (
    <>
      <View aria-hidden={useIsOverlayOpen()} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

/** Like `useIsFocused`, but true outside a navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(navigation?.isFocused() ?? true);
  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);
  return isFocused;
}

/**
 * A modal layer, open while mounted. `children` render at the host, outside the navigator. While another
 * screen covers its own, as after a notification tap, it is hidden and keeps its state.
 */
export function Overlay({ onDismiss, children }: PropsWithChildren<{ onDismiss(): void }>) {
  const { colors } = useTheme();
  const [, setOverlayCount] = useRequiredContext(OverlayCountContext, 'OverlayProvider');
  const handleBackPress = useEffectEvent(onDismiss);
  const { backButton } = usePlatform();
  const isLocked = useIsLocked();
  const navigation = use(NavigationContext);
  // The second press of a double tap on the opening control lands on the backdrop.
  const { isGuardActive } = useDoubleTapGuard({ isInitiallyActive: true });
  const isVisible = useIsScreenFocused();

  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isVisible, setOverlayCount]);

  // An overlay that opens behind the lock screen must not take the back button from it.
  useEffect(() => {
    if (isVisible && !isLocked) return backButton.subscribe(() => handleBackPress());
  }, [backButton, isLocked, isVisible]);

  return (
    <Portal>
      <View style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]} onAccessibilityEscape={onDismiss}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => isGuardActive || onDismiss()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: 'none' } });
