import pluralize from 'pluralize';
import { normalizeText } from '@/domain/text';

const extractSearchWords = (text: string) => normalizeText(text).split(' ').map(pluralize.singular);

/** Like Kroger's search, the returned function requires every word of the term. */
export function createProductSearch<Product extends { description: string }>(products: Product[]) {
  const entries = products.map((product) => ({
    product,
    words: new Set(extractSearchWords(product.description)),
  }));
  return (term: string): Product[] => {
    const termWords = extractSearchWords(term);
    return entries
      .filter(({ words }) => termWords.every((word) => words.has(word)))
      .map(({ product }) => product);
  };
}
