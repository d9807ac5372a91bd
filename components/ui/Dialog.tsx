import { NavigationContext } from '@react-navigation/native';
import {
  type ContextType,
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/core';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { Overlay } from './Overlay';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ScreenNavigation = ContextType<typeof NavigationContext>;

interface ConfirmRequest extends ConfirmOptions {
  navigation: ScreenNavigation;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<
  ((options: ConfirmOptions, navigation: ScreenNavigation) => Promise<boolean>) | null
>(null);

/** Returns a function that shows a dialog and resolves to true if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const requestConfirmation = useRequiredContext(ConfirmContext, 'DialogProvider');
  const navigation = use(NavigationContext);
  return useCallback(
    (options) => requestConfirmation(options, navigation),
    [requestConfirmation, navigation],
  );
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  navigation,
  resolve,
}: ConfirmRequest) {
  // A notification tap can open another screen, to which the question would seem to refer.
  useEffect(() => navigation?.addListener('blur', () => resolve(false)), [navigation, resolve]);
  return (
    <Overlay onDismiss={() => resolve(false)}>
      <View style={styles.container}>
        <Card role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
            <AppText variant="heading" role="heading" aria-level={2}>
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </ScrollView>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolve(true)}
            />
            <Button label={cancelLabel} variant="plain" onPress={() => resolve(false)} />
          </Column>
        </Card>
      </View>
    </Overlay>
  );
}

export function DialogProvider({ children }: PropsWithChildren) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const requestConfirmation = useCallback(
    (options: ConfirmOptions, navigation: ScreenNavigation) =>
      new Promise<boolean>((resolve) =>
        setRequests((queue) => [...queue, { ...options, navigation, resolve }]),
      ),
    [],
  );
  const request = requests.at(0);

  function resolveRequest(isConfirmed: boolean) {
    setRequests((queue) => queue.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <Dialog {...request} resolve={resolveRequest} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    padding: 20,
    paddingBottom: SPACING.md,
    gap: SPACING.lg,
  },
  text: { gap: SPACING.sm },
});
