const SAMPLE_LABELS = {
  'pad-thai': 'Pad Thai',
  'thai-dinner': 'Thai dinner, three items',
  'burrito-dark': 'Burritos in dark mode',
  'pizza-cart': 'Pizza cart',
  'cropped-order': 'Cropped, no total',
  'london-curry': 'Curry in pounds',
  'total-only': 'Total only',
  'not-an-order': 'Not an order',
};

export type SampleId = keyof typeof SAMPLE_LABELS;

export const SAMPLE_SCREENSHOTS: { id: string; label: string; url: string }[] = Object.entries(
  SAMPLE_LABELS,
).map(([id, label]) => ({ id, label, url: `/samples/${id}.png` }));
