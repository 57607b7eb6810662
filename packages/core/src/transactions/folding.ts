/** Letters whose accent is part of the glyph, which Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};

/** Text without case or accents. SQLite's own folding knows only ASCII. */
export function folded(text: string): string {
  if (/^[\n -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/\p{Mn}/gu, '')
    .replace(/[øłđħæœßς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function searchTextOf({ payee, note }: { payee: string | null; note: string | null }): string {
  return folded(note ? `${payee ?? ''}\n${note}` : (payee ?? ''));
}
