const FIRST_NAMES =
  'Ana José Mei Siobhán Kwame Olga Daniel Priya Lucas Amara Noah Zoë Mateo Hannah Yusuf Inês Samuel Keiko Tomás Grace Elias Nadia Peter Léa Ravi Marta Jonas Chloe Andre Ruth'.split(
    ' ',
  );
const LAST_NAMES =
  "Reis Álvarez Chen O'Neill Mensah Petrova Baker Nair Moreau Okafor Schmidt Kowalski Rossi Tanaka Haddad Silva Novak Larsen Dubois Kim Adeyemi Walsh Costa Berg Müller Ortiz Singh Clarke Ivanov Santos Weber Lindqvist".split(
    ' ',
  );

export type Random = ReturnType<typeof createRandom>;

/** A seeded linear congruential generator, with helpers for made-up records. */
export function createRandom(seed: number) {
  let state = seed >>> 0;
  const getFraction = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  /** Includes both bounds. */
  const getInteger = (min: number, max: number) => min + Math.floor(getFraction() * (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]): Item => items[getInteger(0, items.length - 1)];
  return {
    getInteger,
    pickItem,
    getBoolean: (probability: number) => getFraction() < probability,
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
    createName: () => `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)}`,
  };
}
