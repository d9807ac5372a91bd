import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FAMILY_ART } from '@/constants/badgeArt';
import { BRAND_COLORS } from '@/constants/theme';

const DURATION_MS = 1500;
const PARTICLE_COLORS = Object.values(FAMILY_ART).flatMap(({ enamel }) => [enamel[0], BRAND_COLORS.gold]);

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  // The particles fan upward, at one of four speeds, and then fall.
  const angle = Math.PI * (index / PARTICLE_COLORS.length - 0.4) * 0.55;
  const distance = 70 + ((index * 3) % 4) * 26;
  const animatedStyle = useAnimatedStyle(() => {
    const ratio = progress.get();
    return {
      opacity: interpolate(ratio, [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.sin(angle) * distance * ratio },
        { translateY: -Math.cos(angle) * distance * ratio + 30 * ratio ** 4 },
        { rotate: `${ratio * (180 + index * 25)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, { backgroundColor: PARTICLE_COLORS[index] }, animatedStyle]} />
  );
}

/** Bursts once from the centre of its parent. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  return PARTICLE_COLORS.map((_, index) => <Particle key={index} index={index} progress={progress} />);
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', top: '50%', left: '50%', width: 6, height: 11, borderRadius: 3 },
});
