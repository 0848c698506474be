const combiningAccents = /[\u0300-\u036f]/g;

/** Letters whose stroke Unicode does not split off, and the apostrophe that phones type. */
const plainForms: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Text as search compares it: blind to case and accents. */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(combiningAccents, '')
    .replace(/[øłđı’]/g, letter => plainForms[letter] ?? letter);
}

/** The words of a query, all of which a match must hold. */
export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}
