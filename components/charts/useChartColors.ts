import { useTheme } from '@/hooks/preferences';

export function useChartColors() {
  const { colors } = useTheme();
  // The dark theme's accent is already gold.
  const secondColor = colors.accent === colors.gold ? colors.onHeaderSecondary : colors.gold;
  return {
    series: [colors.accent, secondColor, colors.outline],
    comparison: `${colors.outline}80`,
    target: colors.success,
    surface: colors.surface,
  };
}
