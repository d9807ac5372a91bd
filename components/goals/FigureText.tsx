import { AppText } from '@/components/ui';
import type { ColorName } from '@/constants/theme';

const UNIT_VARIANTS = { display: 'strong', title: 'label', heading: 'small' } as const;
const NO_BREAK_SPACE = '\u00a0';
// Android applies a nested span's line height to the whole line, which would clip the digits.
const INHERITED_LINE_HEIGHT = { lineHeight: undefined };

interface FigureTextProps {
  /** A formatted number or duration, such as "12 h 30 min". */
  text: string;
  variant: keyof typeof UNIT_VARIANTS;
  color?: ColorName;
}

/** Sets the units smaller than the digits, and keeps each unit on its number's line. */
export function FigureText({ text, variant, color }: FigureTextProps) {
  return (
    <AppText variant={variant} color={color}>
      {text.split(/ ([a-z]+ ?)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant={UNIT_VARIANTS[variant]} color={color} style={INHERITED_LINE_HEIGHT}>
            {NO_BREAK_SPACE + part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
