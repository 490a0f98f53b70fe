const SPELLED_OUT = new Map(
  Object.entries({
    AC: 'AC',
    DEMU: 'DEMU',
    DMU: 'DMU',
    EX: 'Express',
    EXP: 'Express',
    EXPRES: 'Express',
    MEMU: 'MEMU',
    PASS: 'Passenger',
    RD: 'Road',
    SF: 'Superfast',
    SPL: 'Special',
    SUF: 'Superfast',
    SUP: 'Superfast',
    WKLY: 'Weekly',
  }),
);

function spellOut(word: string): string {
  return SPELLED_OUT.get(word) ?? word.charAt(0) + word.slice(1).toLowerCase();
}

/** `BHADRACHALAM RD JN.` becomes `Bhadrachalam Road`. */
export function tidyPlace(shorthand: string): string {
  return shorthand
    .toUpperCase()
    .replace(/ (JN\.?|JUNCTION)$/, '')
    .replace(/\p{L}+/gu, spellOut);
}

/** `SC R SF EXP` becomes `Secunderabad–Raipur Superfast Express`. */
export function tidyTrainName(
  shorthand: string,
  placeCoded: (code: string) => string | undefined,
): string {
  const words = shorthand.toUpperCase().split(/[ .-]+/);
  return words
    .map((word, index) => {
      const place = placeCoded(word);
      const joinsTwoPlaces = place && placeCoded(words[index - 1] ?? '');
      return `${joinsTwoPlaces ? '–' : ' '}${place ?? spellOut(word)}`;
    })
    .join('')
    .trim();
}
