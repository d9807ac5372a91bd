import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/constants/text';
import { BRAND_COLORS, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { ScrollContent } from './ScrollContent';
import { useToastClearance } from './Toast';

export interface ScreenProps {
  title: string;
  /** A `stack` screen has a Back button and a `tab` screen a Settings button. A `standalone` screen needs no navigator. */
  kind?: 'stack' | 'tab' | 'standalone';
  /** `<IconButton variant="header">` elements. */
  headerActions?: ReactNode;
  /** Fixed under the header, such as a search bar. */
  toolbar?: ReactNode;
  /** Fixed at the bottom and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  isScrollable?: boolean;
  /** Lets content that is not scrollable exceed `MAX_CONTENT_WIDTH`. */
  isFullWidth?: boolean;
}

function NavigationButton({ kind }: { kind: 'stack' | 'tab' }) {
  const navigation = useNavigation();
  if (kind === 'stack')
    return (
      <IconButton variant="header" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
    );
  return (
    <IconButton
      variant="header"
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export function Screen({
  title,
  kind = 'stack',
  headerActions,
  toolbar,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  // The keyboard's height is measured from the window's edge, so it includes the tab bar or the inset.
  const keyboardOffset = use(TabBarLayoutContext)?.height ?? bottomInset;
  useToastClearance(keyboardOffset + (footer ? footerHeight : 0));
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <LinearGradient colors={BRAND_COLORS.headerGradient} style={[sideInsets, { paddingTop: insets.top }]}>
        <Row gap="sm" style={[styles.column, styles.header]}>
          <View style={styles.headerSide}>{kind !== 'standalone' && <NavigationButton kind={kind} />}</View>
          <AppText variant="heading" role="heading" color="onHeader" align="center" isFlexible>
            {title}
          </AppText>
          <Row gap="sm" style={styles.headerSide}>
            {headerActions}
          </Row>
        </Row>
      </LinearGradient>
      <View style={[styles.fill, sideInsets, !footer && { paddingBottom: bottomInset }]}>
        {toolbar ? (
          <Column gap="sm" style={[styles.column, styles.toolbar]}>
            {toolbar}
          </Column>
        ) : null}
        {isScrollable ? (
          <ScrollContent
            bottomOffset={footerHeight + SPACING.xl}
            extraKeyboardSpace={-keyboardOffset}
            contentStyle={[styles.column, styles.scrollContent]}
          >
            {children}
          </ScrollContent>
        ) : (
          <View style={[styles.fill, !isFullWidth && styles.column]}>{children}</View>
        )}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: keyboardOffset }}
          style={[
            styles.footer,
            sideInsets,
            { paddingBottom: bottomInset, backgroundColor: colors.surface, borderTopColor: colors.divider },
          ]}
        >
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.column, styles.footerContent]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 64, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  headerSide: { minWidth: MIN_TOUCH_SIZE },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  scrollContent: { padding: SPACING.lg, gap: SPACING.md },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
