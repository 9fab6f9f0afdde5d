export interface Random {
  pickInteger(min: number, max: number): number;
  pickBoolean(probability?: number): boolean;
  pickElement<Element>(elements: readonly Element[]): Element;
  pickElements<Element>(elements: readonly Element[], count: number): Element[];
}

/** Returns a Lehmer generator, so that one `seed` always gives the same screenshots. */
export function createRandom(seed: string): Random {
  const modulus = 2 ** 31 - 1;
  let state = Array.from(seed).reduce(
    (hash, character) => ((hash + character.charCodeAt(0)) * 48271) % modulus,
    1,
  );
  const pickFraction = () => (state = (state * 48271) % modulus) / modulus;
  const pickInteger = (min: number, max: number) => min + Math.floor(pickFraction() * (max - min + 1));
  return {
    pickInteger,
    pickBoolean: (probability = 0.5) => pickFraction() < probability,
    pickElement: (elements) => elements[pickInteger(0, elements.length - 1)]!,
    pickElements: (elements, count) =>
      elements
        .map((element) => ({ element, key: pickFraction() }))
        .sort((first, second) => first.key - second.key)
        .slice(0, count)
        .map(({ element }) => element),
  };
}
