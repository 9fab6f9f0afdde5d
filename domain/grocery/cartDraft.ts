import { z } from 'zod';
import { CART_MODALITIES } from '../api/groceryApi';

const cartChoiceSchema = z.object({
  storeProductId: z.string().optional(),
  quantity: z.int().positive().optional(),
  isSkipped: z.boolean().optional(),
});

/** The user's changes to a recipe's product matches. It holds no product data, so prices are always fresh. */
export const cartDraftSchema = z.object({
  /** Servings for which the quantities were chosen. */
  servings: z.int(),
  modality: z.enum(CART_MODALITIES),
  /** Keyed by ingredient id. */
  choices: z.record(z.string(), cartChoiceSchema),
  /** `unconfirmed` is saved before each send, so it remains after a lost response or a killed app. */
  submission: z.enum(['unsent', 'unconfirmed', 'sent']),
});

export type CartChoice = z.infer<typeof cartChoiceSchema>;
export type CartDraft = z.infer<typeof cartDraftSchema>;

/** Returns the draft to edit at `servings`. A change of servings discards chosen quantities and keeps swaps. */
export function resolveCartDraft(storedDraft: CartDraft | null, servings: number): CartDraft {
  if (!storedDraft) return { servings, modality: 'pickup', choices: {}, submission: 'unsent' };
  if (storedDraft.servings === servings) return storedDraft;
  const choiceEntries = Object.entries(storedDraft.choices).map(([id, choice]) => [
    id,
    { ...choice, quantity: undefined },
  ]);
  return { ...storedDraft, servings, choices: Object.fromEntries(choiceEntries) };
}

export const setCartChoice = (draft: CartDraft, ingredientId: string, choice: CartChoice): CartDraft => ({
  ...draft,
  choices: { ...draft.choices, [ingredientId]: { ...draft.choices[ingredientId], ...choice } },
});
