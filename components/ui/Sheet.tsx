import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/constants/text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';

const ANIMATION_CONFIG = { duration: 220 };

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: useTheme().colors.background }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.outline }]} />;
}

/** A bottom sheet, open while mounted. It holds no text input: text is typed on a screen. */
export function Sheet({ title, onClose, children }: PropsWithChildren<{ title: string; onClose(): void }>) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onDismiss={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + SPACING.xl}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          contentContainerStyle={{ paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <Column
            role="dialog"
            aria-label={title}
            aria-modal
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <Row>
              <AppText variant="heading" role="heading" aria-level={2} isFlexible>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginVertical: SPACING.sm },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
});
