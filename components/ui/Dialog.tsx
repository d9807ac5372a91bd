import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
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

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<((options: ConfirmOptions) => Promise<boolean>) | null>(null);

/** Returns a function that shows a dialog and resolves to true if the user confirms. */
export const useConfirm = () => useRequiredContext(ConfirmContext, 'DialogProvider');

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  resolve,
}: ConfirmRequest) {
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
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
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
