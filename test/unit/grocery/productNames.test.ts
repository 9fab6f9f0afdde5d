import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { matchProducts } from './matchProducts';

const casesByName: Record<string, string[]> = parse(
  readFileSync(path.join(__dirname, 'productNames.yaml'), 'utf8'),
);

test.each(Object.entries(casesByName))('"%s" accepts only the right product', async (name, entries) => {
  for (const brand of [undefined, 'Alder']) {
    const acceptedEntries = [];
    for (const entry of entries) {
      const [description, department] = entry.split(' | ');
      const { status } = await matchProducts({ name }, [{ description, department, brand }]);
      if (status === 'matched') acceptedEntries.push(entry);
    }
    expect(acceptedEntries).toEqual([entries[0]]);
  }
});

test.each([
  ['canned tuna', 'Lemon Grove', 'Lemon Grove® Chunk Light Tuna', 'canned', 'matched'],
  ['red lentils', 'Red Barn', 'Red Barn Lentils', 'pasta', 'not_found'],
  ['Old Bay seasoning', 'Old Bay', 'OLD BAY® Classic Seafood Seasoning', 'baking', 'matched'],
  ['lime', 'Fresh Limes', 'Fresh Limes', 'produce', 'matched'],
])(
  '"%s" with the brand "%s" in "%s" (%s) is %s',
  async (name, brand, description, department, expectedStatus) => {
    expect((await matchProducts({ name }, [{ description, department, brand }])).status).toBe(expectedStatus);
  },
);
