import type { IconName } from '@/components/ui';
import type { HighlightColor } from '@/domain/bible';

/** Each color has its own symbol, so that highlights can be told apart without color vision. */
export const HIGHLIGHT_ICONS: Record<HighlightColor, IconName> = {
  yellow: 'sunny',
  green: 'leaf',
  blue: 'water',
  pink: 'heart',
  orange: 'star',
};
