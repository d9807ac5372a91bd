import type { ComponentProps } from 'react';

import { AppText } from '@/components/ui';
import { t } from '@/constants/text';
import { FONT_FAMILIES } from '@/constants/theme';

const LINE_HEIGHT_RATIO = 1.55;
const EXCERPT_TEXT_SIZE = 16;

type ScriptureTextProps = ComponentProps<typeof AppText> & { textSize?: number };

export function getLineHeight(textSize: number): number {
  return Math.round(textSize * LINE_HEIGHT_RATIO);
}

export function ScriptureText({ textSize = EXCERPT_TEXT_SIZE, style, ...props }: ScriptureTextProps) {
  return (
    <AppText
      style={[
        { fontFamily: FONT_FAMILIES.serif, fontSize: textSize, lineHeight: getLineHeight(textSize) },
        style,
      ]}
      {...props}
    />
  );
}

/** A verse outside the reader, with its lines of poetry joined. */
export function VerseExcerpt({ text, ...props }: ScriptureTextProps & { text: string }) {
  return <ScriptureText {...props}>{text.replaceAll('\n', ' ') || t('bible.emptyVerse')}</ScriptureText>;
}
