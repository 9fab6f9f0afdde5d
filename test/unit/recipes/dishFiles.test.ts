import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadDishFile } from '@/server/recipes/catalog/dishFiles';
import { createDishMatcher } from '@/server/recipes/matching/dishMatcher';
import { priceRecipe } from '@/server/recipes/priceRecipe';

const DISH_SOURCE = `
title: Tartine
dishCategory: sandwich
servings: 2
fragments: { finish: '', restMinutes: 1 }
variants:
  tomato:
    title: Tomato Tartine
    fragments: { topping: '{1 tomato}' }
  ham:
    title: Ham Tartine
    dishCategory: sub
    scratch: { totalMinutes: 25 }
    fragments: { topping: '<meat>', meat: '{2 slice deli-ham}', finish: Rest., restMinutes: 7 }
easy:
  totalMinutes: 5
  activeMinutes: 5
  steps:
    - { minutes: 5, text: 'Top {2 slice rye-bread} with {2 tbsp pesto} and <topping>.' }
scratch:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - { section: Make the spread, minutes: 5, text: 'Mash {1 avocado}.' }
    - { section: Assemble, only: [tomato], minutes: 1, text: 'Add {1/8 tsp salt}.' }
    - { minutes: 2, text: 'Spread on {2 slice rye-bread} and add <topping>.' }
    - { minutes: <restMinutes>, text: <finish> }
`;

const directory = mkdtempSync(path.join(tmpdir(), 'dishes-'));
afterAll(() => rmSync(directory, { recursive: true }));

function loadDishSource(source: string, fileName = 'tartine.yaml') {
  writeFileSync(path.join(directory, fileName), source);
  return loadDishFile(path.join(directory, fileName));
}

test('loadDishFile applies fragments, step filters and overrides per variant', () => {
  const { variants, findings } = loadDishSource(DISH_SOURCE);
  expect(findings).toEqual([]);
  const [tomato, ham] = variants.map(
    ({ recipes }) => priceRecipe(recipes.scratch, { servings: 2, zip: '00000' }).recipe,
  );
  expect(tomato).toMatchObject({
    dishCategory: 'sandwich',
    totalMinutes: 15,
    steps: ['Mash 1 avocado.', 'Add ⅛ tsp salt.', 'Spread on 2 slices rye bread and add 1 tomato.'],
  });
  expect(ham).toMatchObject({
    dishCategory: 'sub',
    totalMinutes: 25,
    steps: ['Mash 1 avocado.', 'Spread on 2 slices rye bread and add 2 slices deli ham.', 'Rest.'],
    stepDetails: [
      { section: 'Make the spread' },
      { section: 'Assemble' },
      { section: 'Assemble', durationMinutes: 7 },
    ],
  });
});

test.each([
  ["meat: '{2 slice deli-ham}'", "meat: '<topping>'", '[ham] fragment <topping> refers to itself'],
  ["topping: '{1 tomato}'", "toping: '{1 tomato}'", '[tomato] fragment <topping> is not defined'],
  ['only: [tomato]', 'only: [potato]', 'unknown variant "potato"'],
  ['{1 avocado}', '{1/2 cup guacamole}', '[tomato, ham] scratch: Step 1:'],
  ['servings: 2', 'serves: 2', 'serves'],
  ['title: Tartine', 'title: [Tartine', 'tartine.yaml'],
])('replacing %j with %j gives the finding %j', (original, replacement, expectedFinding) => {
  expect(loadDishSource(DISH_SOURCE.replace(original, replacement)).findings).toEqual([
    expect.stringContaining(expectedFinding),
  ]);
});

test('a name that two dishes claim is a conflict, whatever its word order or number', () => {
  const otherSource = `${DISH_SOURCE.replaceAll('Tartine', 'Crostini')}aliases: [Tartines with Ham]`;
  const { nameConflicts } = createDishMatcher([
    loadDishSource(DISH_SOURCE),
    loadDishSource(otherSource, 'crostini.yaml'),
  ]);
  expect(nameConflicts).toEqual([expect.stringMatching(/tartine:ham.*crostini:tomato/)]);
});
