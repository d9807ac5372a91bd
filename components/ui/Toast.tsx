import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/core';
import { useIsLocked } from '@/hooks/lock';
import { useTheme } from '@/hooks/preferences';
import { getErrorMessage } from '@/services/errors';
import { setMembership } from '@/utils/collections';

import { AppText } from './AppText';
import { Row } from './Layout';
import { useIsOverlayOpen, useIsScreenFocused } from './Overlay';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;
/** The height of a one-row footer, so that a toast stays still when a form closes under it. */
const MIN_CLEARANCE = 72;

interface ToastOptions {
  message: string;
  undo?(): Promise<unknown>;
}

const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);

export const useShowToast = () => useRequiredContext(ToastContext, 'ToastProvider');

const ClearanceContext = createContext<Dispatch<SetStateAction<{ height: number }[]>> | null>(null);

/** While the screen is focused, keeps toasts out of the bottom `height` points of the window. */
export function useToastClearance(height: number): void {
  const setClearances = use(ClearanceContext);
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!isFocused || !setClearances) return;
    const clearance = { height };
    setClearances((clearances) => setMembership(clearances, clearance, true));
    return () => setClearances((clearances) => setMembership(clearances, clearance, false));
  }, [height, isFocused, setClearances]);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [clearances, setClearances] = useState<{ height: number }[]>([]);
  const bottom =
    Math.max(insets.bottom + MIN_CLEARANCE, ...clearances.map(({ height }) => height)) + SPACING.md;

  // A toast would cover the buttons of a sheet that opens under it.
  const isOverlayOpen = useIsOverlayOpen();
  const [wasOverlayOpen, setWasOverlayOpen] = useState(false);
  if (isOverlayOpen !== wasOverlayOpen) {
    setWasOverlayOpen(isOverlayOpen);
    if (isOverlayOpen) setToast(null);
  }

  // An announcement bypasses the accessibility tree, so it and the timeout wait for the unlock.
  const isLocked = useIsLocked();
  useEffect(() => {
    if (!toast || isLocked) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.undo ? UNDO_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, isLocked]);

  function handleUndo() {
    setToast(null);
    toast?.undo?.().catch((error) => setToast({ message: getErrorMessage(error) }));
  }

  return (
    <ToastContext value={setToast}>
      <ClearanceContext value={setClearances}>{children}</ClearanceContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          pointerEvents="box-none"
          style={[styles.container, { bottom }]}
        >
          <Row role="status" style={[styles.pill, { backgroundColor: colors.toast }]}>
            <AppText variant="label" color="onHeader" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.undo && (
              <Touchable onPress={handleUndo}>
                <AppText variant="label" color="gold" align="center">
                  {t('common.undo')}
                </AppText>
              </Touchable>
            )}
          </Row>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
  },
  pill: {
    maxWidth: '100%',
    borderRadius: RADIUS.sheet,
    paddingHorizontal: 20,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md, pointerEvents: 'none' },
});
