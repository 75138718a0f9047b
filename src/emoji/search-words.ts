const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
};

/** Splits `text` into lower-case words without accents. Queries and the index both use it. */
export function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .replace(/[ßđıłøœ]/g, letter => BASE_LETTERS[letter])
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(word => word !== '');
}
