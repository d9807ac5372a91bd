import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface LayoutProps extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof SPACING | 'none';
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: LayoutProps) {
  return (
    <View
      style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...props
}: LayoutProps & { align?: 'center' | 'flex-start' | 'stretch'; canWrap?: boolean }) {
  return <Column style={[styles.row, { alignItems: align }, canWrap && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
