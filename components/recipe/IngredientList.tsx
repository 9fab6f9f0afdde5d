import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney, toCents } from '@/domain/money';
import { formatAmount, inflectName } from '@/domain/recipe/amounts';
import { scaleAmountToServings, scaleCentsToServings, type ServingsScale } from '@/domain/recipe/costs';
import { toggleHaveIt, type SavedIngredient, type SavedRecipe } from '@/domain/recipe/savedRecipe';
import { INGREDIENT_GROUPS } from '@/domain/recipe/schema';
import { capitalizeFirstLetter } from '@/domain/text';
import { updateRecipe } from '@/stores/recipeStore';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Pill } from '../shared/Pill';
import { SectionHeading } from '../shared/SectionHeading';
import { SelectionIndicator } from '../shared/Selection';

interface IngredientRowProps extends ServingsScale {
  ingredient: SavedIngredient;
  hasLivePrices: boolean;
}

function IngredientRow({ ingredient, hasLivePrices, servings, baseServings }: IngredientRowProps) {
  const { t } = useTranslation();
  const { id, recipeId, haveIt, replacedComponent, priceSource } = ingredient;
  const scale = { servings, baseServings };
  const quantity = { ...ingredient, amount: scaleAmountToServings(ingredient.amount, scale) };
  const color = haveIt ? 'foreground-muted' : 'foreground';
  const isRoughEstimate = priceSource === 'category_median';
  return (
    <Pressable
      role="checkbox"
      aria-checked={haveIt}
      onPress={() => updateRecipe(recipeId, (saved) => toggleHaveIt(saved, id))}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <SelectionIndicator shape="checkbox" isSelected={haveIt} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="smallStrong" color={color} className="shrink">
            {capitalizeFirstLetter(inflectName(quantity))}
          </AppText>
          {ingredient.isShortcut && <Pill tone="secondary" icon="zap" label={t('recipe.shortcut')} />}
        </View>
        <MutedText variant="caption">
          {formatAmount(quantity)}
          {replacedComponent !== null && ` · ${t('recipe.replaces', { component: replacedComponent })}`}
        </MutedText>
      </View>
      <View className="items-end">
        <AppText variant="smallStrong" color={color} className={haveIt ? 'line-through' : ''}>
          {formatMoney(Math.max(1, scaleCentsToServings(toCents(ingredient.unitCost), scale)))}
        </AppText>
        {(isRoughEstimate || (hasLivePrices && priceSource !== 'live')) && (
          <MutedText variant="caption">
            {t(isRoughEstimate ? 'prices.roughEstimate' : 'prices.estimate')}
          </MutedText>
        )}
      </View>
    </Pressable>
  );
}

export function IngredientList({ saved: { recipe, ingredients } }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('recipe.ingredients')}>
        <MutedText variant="caption">{t('recipe.ingredientsHint')}</MutedText>
      </SectionHeading>
      {INGREDIENT_GROUPS.map((group) => {
        const groupIngredients = ingredients
          .filter((ingredient) => ingredient.group === group)
          .sort((left, right) => right.unitCost - left.unitCost);
        if (groupIngredients.length === 0) return null;
        return (
          <Card key={group} className="gap-0.5 px-4 pb-2 pt-4">
            <MutedText role="heading" variant="overline">
              {t(`recipe.groups.${group}`)}
            </MutedText>
            {groupIngredients.map((ingredient) => (
              <IngredientRow
                key={ingredient.id}
                ingredient={ingredient}
                servings={recipe.servings}
                baseServings={recipe.baseServings}
                hasLivePrices={recipe.priceSource === 'live'}
              />
            ))}
          </Card>
        );
      })}
    </>
  );
}
