import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  gold: { background: 'gold', foreground: 'onGold' },
  header: { background: 'headerControl', foreground: 'onHeader' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface Action {
  label: string;
  onPress(): unknown;
}

interface ControlProps extends Action {
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

interface ButtonProps extends ControlProps {
  icon?: IconName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  /** Shares the width of a row equally with its flexible siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  accessibilityLabel = label,
  isDisabled,
  isBusy,
  isFlexible,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText variant="strong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  isDisabled,
}: ControlProps & { icon: IconName }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.pill },
});
