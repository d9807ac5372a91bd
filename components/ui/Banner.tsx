import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: Action[];
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  actions = [],
}: BannerProps) {
  const { colors } = useTheme();
  return (
    <Row
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.banner,
        actions.length > 0 && styles.withActions,
        { backgroundColor: colors[`${tone}Surface`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <Column gap="none" isFlexible>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText variant={title ? 'caption' : 'label'}>{message}</AppText>
        <Row gap="none" canWrap style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <AppText variant="label" color={tone} style={styles.actionLabel}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control, padding: SPACING.md },
  withActions: { paddingBottom: 0 },
  actions: { columnGap: SPACING.xl },
  action: { maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
