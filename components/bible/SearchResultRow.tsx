import { StyleSheet } from 'react-native';

import type { SearchResult } from '@/domain/bible';
import { useTheme } from '@/hooks/preferences';

import { PassageRow } from './PassageRow';
import { ScriptureText } from './ScriptureText';

export function SearchResultRow({ result }: { result: SearchResult }) {
  const { colors } = useTheme();
  return (
    <PassageRow reference={result}>
      <ScriptureText>
        {result.segments.map(({ text, isMatch }, index) => (
          <ScriptureText
            key={index}
            style={isMatch && [styles.match, { backgroundColor: colors.yellowHighlight }]}
          >
            {text.replaceAll('\n', ' ')}
          </ScriptureText>
        ))}
      </ScriptureText>
    </PassageRow>
  );
}

const styles = StyleSheet.create({ match: { textDecorationLine: 'underline' } });
