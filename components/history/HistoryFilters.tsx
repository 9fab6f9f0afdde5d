import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HISTORY_FILTERS, type HistoryFilter } from '@/domain/recipe/historySearch';
import { FilterChipGroup } from '../shared/FilterChipGroup';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { TextField } from '../shared/TextField';

export interface HistoryCriteria {
  query: string;
  filter: HistoryFilter;
}

export function HistoryFilters({
  criteria,
  onChange,
}: {
  criteria: HistoryCriteria;
  onChange(criteria: HistoryCriteria): void;
}) {
  const { t } = useTranslation();
  const setQuery = (query: string) => onChange({ ...criteria, query });
  return (
    <View className="gap-2.5 px-5 pb-1 pt-4">
      <TextField
        isLabelHidden
        label={t('history.search')}
        placeholder={t('history.searchPlaceholder')}
        value={criteria.query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        prefix={<Icon name="search" size={18} color="foreground-muted" />}
        suffix={
          criteria.query !== '' && (
            <IconButton
              variant="plain"
              icon="x"
              label={t('history.clearSearch')}
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <FilterChipGroup
        label={t('history.filterLabel')}
        values={HISTORY_FILTERS}
        selectedValue={criteria.filter}
        getLabel={(filter) => t(`history.filters.${filter}`)}
        onSelect={(filter) => onChange({ ...criteria, filter })}
      />
    </View>
  );
}
