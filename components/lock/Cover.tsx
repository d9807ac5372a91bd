import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BrandMark } from '@/components/ui';
import { BRAND_COLORS, SPACING } from '@/constants/theme';

/** An opaque layer over the whole app. */
export function Cover({ title, footer, children }: PropsWithChildren<{ title: string; footer?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={BRAND_COLORS.headerGradient}
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.content]}>
        <BrandMark size={128} />
        <AppText variant="title" role="heading" color="onHeader" align="center">
          {title}
        </AppText>
        {children}
      </ScrollView>
      {footer ? <View style={styles.column}>{footer}</View> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: BRAND_COLORS.navy },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: SPACING.xl },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
