import { useId, useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { type BadgePalette, FAMILY_ART } from '@/constants/badgeArt';
import type { Theme } from '@/constants/theme';
import type { BadgeDefinition } from '@/domain/badges';
import { useTheme } from '@/hooks/preferences';
import { buildBadgeSvg } from '@/services/badges';

function getUnearnedPalette({ family }: BadgeDefinition, colors: Theme['colors']): BadgePalette {
  const [familyColor] = FAMILY_ART[family].enamel;
  return {
    metal: [colors.surface, colors.divider, colors.outline, colors.secondaryText],
    enamel: [colors.divider, colors.raisedSurface],
    light: familyColor,
    accent: familyColor,
  };
}

interface BadgeArtProps {
  definition: BadgeDefinition;
  size: number;
  isEarned?: boolean;
}

/** Decorative: the text beside it carries the name and the state. */
export function BadgeArt({ definition, size, isEarned = true }: BadgeArtProps) {
  const { colors } = useTheme();
  const idPrefix = useId();
  const { markup } = useMemo(
    () => buildBadgeSvg(definition, idPrefix, isEarned ? undefined : getUnearnedPalette(definition, colors)),
    [definition, idPrefix, isEarned, colors],
  );
  return (
    <View aria-hidden style={{ opacity: isEarned ? 1 : 0.6, pointerEvents: 'none' }}>
      <SvgXml xml={markup} width={size} height={size} />
    </View>
  );
}
