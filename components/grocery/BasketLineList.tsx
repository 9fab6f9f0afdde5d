import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BasketLine } from '@/domain/grocery/basket';
import { setCartChoice, type CartChoice } from '@/domain/grocery/cartDraft';
import { updateCartDraft } from '@/stores/recipeStore';
import { BottomSheet } from '../shared/BottomSheet';
import { OptionList } from '../shared/OptionList';
import { BasketLineCard } from './BasketLineCard';
import { describeSizeAndPrice } from './productLabels';

const saveChoice = ({ ingredient }: BasketLine, choice: CartChoice) =>
  updateCartDraft(ingredient.recipeId, (draft) => setCartChoice(draft, ingredient.id, choice));

export function BasketLineList({ lines }: { lines: readonly BasketLine[] }) {
  const { t } = useTranslation();
  const [lineToSwap, setLineToSwap] = useState<BasketLine | null>(null);
  const swapTitle = t('cart.swapLabel', { name: lineToSwap?.ingredient.name });
  const swapProduct = (line: BasketLine, storeProductId: string) => {
    setLineToSwap(null);
    void saveChoice(line, { storeProductId, quantity: undefined });
  };
  return (
    <>
      {lines.map((line) => (
        <BasketLineCard
          key={line.ingredient.id}
          line={line}
          onChange={(choice) => saveChoice(line, choice)}
          onSwap={() => setLineToSwap(line)}
        />
      ))}
      <BottomSheet isOpen={lineToSwap !== null} onClose={() => setLineToSwap(null)} title={swapTitle}>
        {lineToSwap && (
          <OptionList
            label={swapTitle}
            options={lineToSwap.candidates.map((product) => ({
              id: product.storeProductId,
              title: product.name,
              description: describeSizeAndPrice(product),
            }))}
            selectedId={lineToSwap.product.storeProductId}
            onSelect={(storeProductId) => swapProduct(lineToSwap, storeProductId)}
          />
        )}
      </BottomSheet>
    </>
  );
}
