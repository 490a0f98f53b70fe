const table = (pairs: string): Map<string, string> =>
  new Map(pairs.split(/\s+/).map((pair) => [pair.charAt(0), pair.slice(1)]));

const LATIN = table(
  `कk खkh गg घgh ङn चch छch जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn
   पp फf बb भbh मm यy रr ऱr लl ळl वv शsh षsh सs हh ँn ंn
   अa आa इi ईi उu ऊu ऋri ऍe ऎe एe ऐai ऑo ऒo ओo औau
   ाa िi ीi ुu ूu ृri ॅe ॆe ेe ैai ॉo ॊo ोo ौau`,
);

// Unicode lays Telugu out like Devanagari, so one table reads both.
const TELUGU_OFFSET = 0x0c00 - 0x0900;
const TELUGU = /[\u0c00-\u0c7f]/g;
const TELUGU_SPLIT_AI = /\u0c46\u0c56/g;
const DEVANAGARI = /[\u0900-\u097f]/g;
const NUKTA = /\u093c/g;
const BARE_CONSONANT = /[क-ह](?![\u093e-\u094d])/g;
const NASAL_SAID_AS_M = /\u0902(?=[न-म])/g;
const FINAL_NASAL = /\u0902$/;

const spellOut = (word: string): string =>
  word
    .replace(NUKTA, '')
    .replace(BARE_CONSONANT, '$&A')
    .replace(NASAL_SAID_AS_M, 'm')
    .replace(DEVANAGARI, (letter) => LATIN.get(letter) ?? '');

const asDevanagari = (word: string): string =>
  word
    .replace(TELUGU_SPLIT_AI, '\u0c48')
    .replace(TELUGU, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) - TELUGU_OFFSET),
    );

/** A Hindi or Telugu word in Latin letters, as a signboard would have it. */
export function romanize(word: string): string {
  if (word < '\u0900') return word;
  const spelled =
    word < '\u0c00'
      ? spellOut(word).replace(/A$/, '')
      : spellOut(asDevanagari(word).replace(FINAL_NASAL, 'm'));
  return spelled.toLowerCase();
}
