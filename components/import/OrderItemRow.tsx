import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney } from '@/domain/money';
import type { ParsedItem } from '@/domain/order/types';
import { AppText, MutedText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { SELECTED_OPTION_CLASS_NAME, SelectionIndicator } from '../shared/Selection';
import { UncertaintyPill } from './EditableValue';

interface OrderItemRowProps {
  item: ParsedItem;
  currencySymbol: string;
  isSelected: boolean;
  onSelect(): void;
  onEdit(): void;
}

export function OrderItemRow({ item, currencySymbol, isSelected, onSelect, onEdit }: OrderItemRowProps) {
  const { t } = useTranslation();
  const { name, quantity, modifiers, lineTotalCents } = item;
  return (
    <View
      className={`-mx-2 flex-row items-center rounded-control border-2 ${isSelected ? SELECTED_OPTION_CLASS_NAME : 'border-surface bg-surface'}`}
    >
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        className="min-h-11 flex-1 flex-row items-center gap-3 py-1.5 pl-2.5 active:opacity-60"
      >
        <SelectionIndicator isSelected={isSelected} />
        <View className="flex-1">
          <AppText variant="smallStrong">
            {quantity > 1 ? t('review.itemWithQuantity', { quantity, name }) : name}
          </AppText>
          {modifiers.length > 0 && (
            <MutedText variant="caption" numberOfLines={2}>
              {modifiers.join(' · ')}
            </MutedText>
          )}
          {item.isUncertain && <UncertaintyPill />}
        </View>
        {lineTotalCents !== null && (
          <AppText variant="smallStrong">{formatMoney(lineTotalCents, currencySymbol)}</AppText>
        )}
      </Pressable>
      <View className="-mr-1">
        <IconButton
          variant="plain"
          icon="edit-2"
          label={t('review.editNamedItem', { name })}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
