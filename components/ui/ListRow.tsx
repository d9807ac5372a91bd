import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import { Icon, IconBadge, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`, such as with an avatar. */
  leading?: ReactNode;
  /** Non-interactive content under the subtitle. */
  children?: ReactNode;
}

function RowContent({ title, subtitle, subtitleLineCount, icon, tone, leading, children }: RowContentProps) {
  return (
    <>
      {leading ?? (icon && <IconBadge name={icon} tone={tone} />)}
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?(): unknown;
  /** Replaces the chevron. It is outside the row's press target, so it can be a control. */
  trailing?: ReactNode;
}

export function ListRow({ value, onPress, trailing, ...contentProps }: ListRowProps) {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <AppText variant="label" color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: ToggleRowProps) {
  const { colors } = useTheme();
  // react-native-web reads the thumb color of the checked state from `activeThumbColor`.
  const thumbProps = { thumbColor: colors.onHeader, activeThumbColor: colors.onHeader };
  return (
    <Row gap="none">
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => isDisabled || onChange(!value)}
        style={styles.content}
      >
        <RowContent {...contentProps} />
      </Touchable>
      <View style={styles.trailing}>
        <Switch
          aria-label={contentProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={(nextValue) => void onChange(nextValue)}
          trackColor={{ false: colors.outline, true: colors.accent }}
          hitSlop={SPACING.md}
          {...thumbProps}
        />
      </View>
    </Row>
  );
}

/** A checkbox, or one option of a radio group. */
export function CheckRow({
  value,
  onChange,
  isDisabled,
  role = 'checkbox',
  ...contentProps
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }) {
  const [checkedIcon, uncheckedIcon] =
    role === 'radio'
      ? (['radio-button-on', 'radio-button-off'] as const)
      : (['checkbox', 'square-outline'] as const);
  return (
    <Row gap="none">
      <Touchable
        role={role}
        aria-checked={value}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.content}
      >
        <RowContent {...contentProps} />
        <Icon name={value ? checkedIcon : uncheckedIcon} size={26} color={value ? 'accent' : 'outline'} />
      </Touchable>
    </Row>
  );
}

/** A label and its value on one line, read as one item. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} style={styles.valueRow}>
      <AppText color="secondaryText" isFlexible>
        {label}
      </AppText>
      <AppText variant="strong" align="right" style={styles.wideValue}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  details: { marginTop: SPACING.xs },
  value: { maxWidth: '45%' },
  wideValue: { maxWidth: '65%' },
  trailing: { paddingRight: SPACING.lg },
  valueRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
