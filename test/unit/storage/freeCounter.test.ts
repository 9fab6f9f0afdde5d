import * as fc from 'fast-check';
import { createOtherStyleRequest } from '@/domain/recipe/generationRequest';
import { setServings } from '@/domain/recipe/savedRecipe';
import { writeRecord } from '@/lib/storage/records';
import { useMembershipStore } from '@/stores/membershipStore';
import { getProfile, useProfileStore } from '@/stores/profileStore';
import { generateRecipe } from '@/stores/recipeGeneration';
import { deleteRecipe, getRecipes, updateRecipe } from '@/stores/recipeStore';
import { createFixedRecipeResponse, createFixedSavedRecipe } from '../../support/fixedRecipe';

jest.mock('@/lib/storage/records', () => ({
  writeRecord: jest.fn(async () => {}),
  removeRecipeRecord: async () => {},
}));

function runGeneration({
  respond = async () => ({ data: createFixedRecipeResponse() }),
  signal = new AbortController().signal,
  entitlement = null,
} = {}) {
  useMembershipStore.setState({ entitlement });
  const services = { httpClient: { request: respond }, clock: { now: () => new Date() } };
  return generateRecipe(
    services,
    { ...createOtherStyleRequest(createFixedSavedRecipe()), allowsDuplicate: true },
    { signal },
  );
}

const ACTIONS = {
  generate: () => runGeneration(),
  generateAsMember: () => runGeneration({ entitlement: { active: true, plan: 'annual', expiresAt: null } }),
  cancel: () => expect(runGeneration({ signal: AbortSignal.abort() })).rejects.toThrow('canceled'),
  receiveMalformedResponse: () =>
    expect(runGeneration({ respond: async () => ({ data: '<html>' }) })).rejects.toThrow(
      'malformed_response',
    ),
  failWrite: () => {
    writeRecord.mockRejectedValueOnce(new Error('Disk is full'));
    return expect(runGeneration()).rejects.toThrow('Failed to write recipe');
  },
  scale: () => updateRecipe(getRecipes()[0]?.recipe.id, (saved) => setServings(saved, 5)),
  delete: () => deleteRecipe(getRecipes()[0]?.recipe.id),
};

test('only a saved free recipe raises freeRecipesUsed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(ACTIONS))), async (actionNames) => {
      useProfileStore.setState({ profile: { freeRecipesUsed: 0, zip: '43215' } });
      for (const actionName of actionNames) await ACTIONS[actionName]();
      expect(getProfile().freeRecipesUsed).toBe(
        Math.min(2, actionNames.filter((name) => name === 'generate').length),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
