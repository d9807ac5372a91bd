import { type PropsWithChildren, type SyntheticEvent, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** `pointerEvents` blocks touches only. These block a hardware keyboard and `autoFocus`; native views ignore `inert`. */
const INPUT_BLOCKING_PROPS = {
  inert: true,
  onClickCapture: (event: SyntheticEvent) => event.stopPropagation(),
  onFocus: () => Keyboard.dismiss(),
};

/**
 * Keeps `children` mounted while `isHidden` makes them invisible and unreachable. `display: 'none'` cannot do
 * this: on iOS, Fabric destroys the native views under it, which resets scroll offsets and native stacks.
 */
export function ProtectedContent({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  // The keyboard has its own window above the cover, and its suggestions repeat the typed text.
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View
      aria-hidden={isHidden}
      // View flattening would reparent the native children whenever `isHidden` changes.
      collapsable={false}
      style={[styles.content, isHidden && styles.hidden]}
      {...(isHidden && INPUT_BLOCKING_PROPS)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
