/** Lowercases `text`, removes accents and apostrophes, and separates its words with single spaces. */
export function normalizeText(text: string): string {
  return text
    .replace(/[®™©'’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const capitalizeFirstLetter = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
