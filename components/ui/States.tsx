import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '@/constants/text';
import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Column style={styles.state}>
      <IconBadge name={icon} tone={tone} size={80} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {action || children ? (
        <Column style={styles.controls}>
          {action && <Button {...action} />}
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function ErrorState({ onRetry }: { onRetry(): unknown }) {
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState() {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} color={useTheme().colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 40,
    paddingHorizontal: SPACING.lg,
  },
  message: { maxWidth: 340 },
  controls: { width: '100%', maxWidth: 280, marginTop: SPACING.sm },
});
