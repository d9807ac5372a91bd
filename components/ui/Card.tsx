import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }, style]}
      {...props}
    />
  );
}

/** The navy card at the top of a screen. Its text uses `onHeader`, `onHeaderSecondary` and `gold`. */
export function HeroCard({ children }: PropsWithChildren) {
  return (
    <LinearGradient
      colors={BRAND_COLORS.headerGradient}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.heroCard}
    >
      {children}
    </LinearGradient>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.divider }]} />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.lg, gap: SPACING.md },
  heroCard: { borderRadius: RADIUS.sheet, padding: 20, gap: SPACING.md },
  listCard: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1 },
});
