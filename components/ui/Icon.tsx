import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'accent',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function IconBadge({
  name,
  tone = 'accent',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
