import { createContext, type PropsWithChildren, use, useCallback, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

const ScrollContext = createContext<((view: View | null) => void) | null>(null);

/** Returns a function that scrolls to a view in the screen, or null on a screen that does not scroll. */
export const useScrollToView = () => use(ScrollContext);

interface ScrollContentProps {
  bottomOffset: number;
  extraKeyboardSpace: number;
  contentStyle: StyleProp<ViewStyle>;
}

export function ScrollContent({ contentStyle, children, ...props }: PropsWithChildren<ScrollContentProps>) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View | null) => {
    view?.measureLayout(contentRef.current!, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.lg) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // A hardware keyboard can scroll content without controls only if the region takes focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.container, contentStyle]}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
