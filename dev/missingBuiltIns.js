/**
 * What Node and Chromium have, and Hermes with the polyfills of React Native and Expo lacks.
 * ESLint bans these in shipped code. The phone presets remove them, which also tests the dependencies.
 */
const MISSING_GLOBALS = [
  'BroadcastChannel',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'Worker',
  'crypto',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['toSorted'],
  ArrayBuffer: ['transfer', 'transferToFixedLength'],
  Map: ['getOrInsert', 'getOrInsertComputed'],
  Set: [
    'difference',
    'intersection',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
    'union',
  ],
  Uint8Array: ['toBase64', 'toHex'],
};

const ITERATOR_HELPERS = [
  'drop',
  'every',
  'filter',
  'find',
  'flatMap',
  'forEach',
  'map',
  'reduce',
  'some',
  'take',
  'toArray',
];

function deleteProperties(object, names) {
  for (const name of names) delete object[name];
}

function removeMissingBuiltIns() {
  // A class that Jest shares with the host realm would stay changed for the later test files of this worker.
  const isOwnRealm = ([name]) => globalThis[name] instanceof Object;
  deleteProperties(globalThis, MISSING_GLOBALS);
  for (const [name, members] of Object.entries(MISSING_STATIC_MEMBERS).filter(isOwnRealm))
    deleteProperties(globalThis[name], members);
  for (const [name, methods] of Object.entries(MISSING_METHODS).filter(isOwnRealm))
    deleteProperties(globalThis[name].prototype, methods);
  deleteProperties(Object.getPrototypeOf(Object.getPrototypeOf([].values())), ITERATOR_HELPERS);
}

module.exports = {
  ITERATOR_HELPERS,
  MISSING_GLOBALS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
  removeMissingBuiltIns,
};
