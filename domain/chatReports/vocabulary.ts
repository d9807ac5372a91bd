// Words are in the form that `tokenize` gives: lower case, without accents or apostrophes.

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

function createWordMap<Value>(entries: [words: string, value: Value][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([words, value]) => [...createWordSet(words)].map((word) => [word, value] as const)),
  );
}

export const MONTH_NUMBERS = createWordMap(
  [
    'january jan',
    'february feb febuary',
    'march mar',
    'april apr',
    'may',
    'june jun',
    'july jul',
    'august aug',
    'september sept sep',
    'october oct',
    'november nov',
    'december dec',
  ].map((words, index) => [words, index + 1]),
);

export const NUMBER_WORDS = createWordMap([
  ...'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((word, index): [string, number] => [word, index]),
  ...'twenty thirty forty fifty sixty seventy eighty ninety hundred'
    .split(' ')
    .map((word, index): [string, number] => [word, 20 + index * 10]),
  ['none nil', 0],
  ['half', 0.5],
]);

export type FigureKind =
  'hours' | 'minutes' | 'credit' | 'studies' | 'returnVisits' | 'placements' | 'videos';

/** An `unrelated` unit accounts for a number that is no figure, as in "away 2 weeks". */
export const UNIT_KINDS = createWordMap<FigureKind | 'unrelated'>([
  ['hours hour hrs hr hs h time', 'hours'],
  ['minutes minute mins min m', 'minutes'],
  ['credit credits credited ldc bethel hlc', 'credit'],
  ['studies study studys stud st bs bst student students', 'studies'],
  ['visits visit rv rvs returns revisits calls', 'returnVisits'],
  [
    'placements placement magazines magazine mags books book brochures brochure tracts tract publications literature',
    'placements',
  ],
  ['videos video vids', 'videos'],
  ['weeks week days day weekends times letters group', 'unrelated'],
]);

export const PARTICIPATION_WORDS = createWordSet(
  'shared participated participation preached active activity witnessed',
);
/** These state participation only beside a negation, an answer or a verb in the past: "did share", "went out". */
export const ACTIVITY_WORDS = createWordSet(
  'share participate preach preaching witnessing writing part out ministry service',
);
export const PAST_VERBS = createWordSet('did had took went was were got been able managed');
export const NEGATIONS = createWordSet('no not didnt couldnt wasnt havent hasnt unable never cannot cant');
export const ABSENCE_WORDS = createWordSet('inactive nothing');
export const AFFIRMATIVE_ANSWERS = createWordSet('yes y true yep yeah ✅ ✔ ✓ ☑');
export const NEGATIVE_ANSWERS = createWordSet('no n false nope ❌ ✖');
export const AUXILIARY_WORDS = createWordSet('aux auxiliary auxillary auxilary ap');
/** A sentence with one of these is a plan, a request or a guess, or has a mark that may mean "no" or "not yet". */
export const TENTATIVE_WORDS = createWordSet(
  'will going plan planning hoping next goal aim want if maybe think thinking should would yet later waiting missing ? ☐ ⬜ 👎 🚫',
);
/** The figures of a sentence with one of these may belong to other people, or be a change to an earlier report. */
export const QUALIFIER_WORDS = createWordSet(
  'we us our both each sat accompanied more extra another add additional less fewer stopped lost cancelled canceled',
);
/** With one of these, credit may be part of the hours: "61 hours including 10 credit". */
export const INCLUSION_WORDS = createWordSet('including includes included incl inc which them total');
/** With one of these, a negation may deny only a part of the ministry: "didn't go out much", "only letters". */
export const PARTIAL_ACTIVITY_WORDS = createWordSet(
  'much often enough lot only except apart letter letters phone telephone cart zoom informal informally',
);

export const FIRST_PERSON_WORDS = createWordSet('i im ive me my mine myself');
export const RELATION_WORDS = createWordSet(
  'wife husband son daughter mother mum mom father dad grandma grandmother grandad grandfather aunt uncle kids children she he her his',
);
export const HONORIFICS = createWordSet('brother bro br sister sis sr mr mrs ms');
/** The name after one of these is the addressee, a companion or a place. */
export const NON_SUBJECT_PREFIXES = createWordSet(
  'hi hello hey hiya dear morning afternoon evening thanks thx you cheers sorry with to at in',
);
export const SUBJECT_PREFIXES = createWordSet('for from of name publisher is it im am love regards');
export const SUBJECT_SUFFIXES = createWordSet(
  'did had has was is got took went and also both here report reports reported says said',
);
export const ABBREVIATIONS = createWordSet(
  'jan feb mar apr jun jul aug sep sept oct nov dec hrs hr min incl inc aux reg bro br sis sr mr mrs ms',
);

const COMMON_WORDS = createWordSet(`
  a about afraid after again all an any apologies are as away baptised baptized be best bible blessings but by can cart
  comment comments conducted cong congregation correction could couple date delay do does done door due during edited
  elder everyone family few field following forwarded get go good great greetings have home hope hospital how
  hall ill info its just jw kh kind last late letter love many message month monthly much new note notes now number oh ok okay on
  only or other overseer personal phone pioneer pioneered pioneering placed plus really reg regards regular remarks
  reporting return rp send sending sent showings shown sick so some still take telephone thank that the their them then
  there they this though too total totals unbaptised unbaptized unfortunately unwell update very warm well when wishes
  work worked writing year your youre brothers sisters friends please pls sir x xx xxx
  actually already altogether anyway attached below busy completed ended finally finished forgot gosh however made mate
  down make mark meant oops ps put reached right sadly same say spent submitting today typo whoops
`);

const WORD_COLLECTIONS = [
  MONTH_NUMBERS,
  NUMBER_WORDS,
  UNIT_KINDS,
  PARTICIPATION_WORDS,
  ACTIVITY_WORDS,
  PAST_VERBS,
  NEGATIONS,
  ABSENCE_WORDS,
  AFFIRMATIVE_ANSWERS,
  NEGATIVE_ANSWERS,
  AUXILIARY_WORDS,
  TENTATIVE_WORDS,
  QUALIFIER_WORDS,
  FIRST_PERSON_WORDS,
  HONORIFICS,
  NON_SUBJECT_PREFIXES,
  SUBJECT_PREFIXES,
  SUBJECT_SUFFIXES,
  COMMON_WORDS,
];

/** Any other word may be the name of somebody who is not on the roster. */
export const KNOWN_WORDS = new Set(WORD_COLLECTIONS.flatMap((words) => [...words.keys()]));
