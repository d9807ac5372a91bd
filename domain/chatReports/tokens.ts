import { normalizeText } from '@/utils/text';

import { ABBREVIATIONS, KNOWN_WORDS, MONTH_NUMBERS } from './vocabulary';

export interface Token {
  /** Normalized. A bracket or a free-standing dash becomes "-". */
  text: string;
  isCapitalized: boolean;
}

const TOKEN_PATTERN =
  /20\d\d-\d\d(?:-\d\d)?|\d\d?-20\d\d|\d\d?(?:st|nd|rd|th)\b|\d{1,3},\d\d?(?= ?h)|\d+(?:[:./]\d+)*|\p{L}[\p{L}\p{M}]*(?:['’]\p{L}[\p{L}\p{M}]*)*|[,;.!?:/|()–—✅✔✓☑❌✖☐⬜👎🚫]|-(?=\s|$)/giu;

function normalizeToken(source: string): string {
  if (/^[a-z\d,;.!?:/|-]+$/i.test(source)) return source.toLowerCase();
  if ('()–—'.includes(source)) return '-';
  const text = normalizeText(source);
  return /^(i|we|he|she)'ll$/.test(text) ? 'will' : text.replace(/'s$|'/g, '');
}

export function tokenize(line: string): Token[] {
  const sources = line
    .replace(/(\d) ?(½|and a half\b)/gi, '$1.5')
    .normalize('NFKC')
    .replace(/\b(\d{1,3})h(\d\d)\b(?! ?m)/gi, '$1:$2 h')
    .replace(/\b(b[./]s|r[./]v)\b\.?/gi, (initials) => initials[0] + initials[2])
    .replace(/\bno\.? of\b/gi, 'number of')
    .replace(/\?(?= *(\d|(y|yes|n|no|none)\b))/gi, ':')
    .replace(/['’](\d\d)\b/g, ' 20$1')
    .replace(/\bstud(?:ying|ied) with (\w+) (?:people|persons?)\b/gi, '$1 studies')
    // A thumb is an answer only after a month. Elsewhere it is a greeting.
    .replace(/\b([a-z]{3,9})[\d :-]{0,8}👍/gi, (match, word) =>
      MONTH_NUMBERS.has(word.toLowerCase()) ? `${match} yes` : match,
    )
    .replace(/\[ ?\]/g, '☐')
    .replace(/&/g, ' and ')
    .match(TOKEN_PATTERN);
  return (sources ?? [])
    .map((source) => ({ text: normalizeToken(source), isCapitalized: source[0] !== source[0].toLowerCase() }))
    .filter(({ text }, index, tokens) => text !== '.' || !ABBREVIATIONS.has(tokens[index - 1]?.text));
}

export function isPunctuation(text: string): boolean {
  return /^[,;.!?:/|-]$/.test(text);
}

export function isUnknownWord(text = ''): boolean {
  return !KNOWN_WORDS.has(text) && /^\p{L}/u.test(text);
}

export function listWords(text: string): string[] {
  // Most names are plain words, and the tokenizer would otherwise run once per member of the roster.
  if (/^[A-Z][a-z]{2,}( [A-Z][a-z]+)*$/.test(text)) return text.toLowerCase().split(' ');
  return tokenize(text)
    .map((token) => token.text)
    .filter((word) => !isPunctuation(word));
}

/** Splits after each word that matches `terminator`. */
export function splitAfter(words: string[], terminator: RegExp): string[][] {
  const parts: string[][] = [[]];
  for (const word of words) {
    parts[parts.length - 1].push(word);
    if (terminator.test(word)) parts.push([]);
  }
  return parts.filter((part) => part.length > 0);
}
