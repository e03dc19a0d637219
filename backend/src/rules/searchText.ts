const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  þ: 'th',
};

/** Lower-case words without accents, each preceded by a space, so that `includes` matches at word starts. */
export function toSearchText(text: string): string {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’‘ʻ]/gu, '')
    .replace(/[ßæœøłđðıþ]/g, (letter) => REPLACEMENT_BY_LETTER[letter]);
  return (folded.match(/[\p{Letter}\p{Number}]+/gu) ?? []).map((word) => ` ${word}`).join('');
}
