const UNSEEN = /[\u0300-\u036f]|[\u200b-\u200d]|['’]/g;
const INDIC_DIGIT = /[\u0966-\u096f\u0c66-\u0c6f]/g;
const WORD = /\d+|[a-z]+|[\u0900-\u0963]+|[\u0c00-\u0c63]+/g;

// Both scripts keep their zero at a code point that ends in 6.
const latinDigit = (digit: string): string =>
  String((digit.charCodeAt(0) % 16) - 6);

/** The words and numbers in a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNSEEN, '')
    .replace(INDIC_DIGIT, latinDigit);
  return plain.match(WORD) ?? [];
}
