import { useTranslation } from 'react-i18next';
import { useMembership } from '@/hooks/useMembership';
import type { GenerationFailure } from '@/hooks/useRecipeGeneration';
import { MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Footnote } from '../shared/Footnote';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { StatusView } from '../shared/StatusView';

const ICON_BY_REASON: Record<GenerationFailure['reason'], IconName> = {
  offline: 'wifi-off',
  timeout: 'clock',
  notFood: 'help-circle',
  modelUnavailable: 'book-open',
  rateLimited: 'pause-circle',
  serverFault: 'alert-triangle',
  writeFailed: 'hard-drive',
};

interface GenerationFailureViewProps extends GenerationFailure {
  dishName: string;
  onSelectSuggestion(dishName: string): void;
}

export function GenerationFailureView({
  reason,
  suggestions,
  dishName,
  onSelectSuggestion,
}: GenerationFailureViewProps) {
  const { t } = useTranslation();
  const { status } = useMembership();
  return (
    <StatusView
      illustration={<IconTile icon={ICON_BY_REASON[reason]} tone="secondary" size={88} />}
      title={t(`generation.failures.${reason}.title`)}
      message={t(`generation.failures.${reason}.message`, { dishName })}
    >
      {suggestions.length > 0 && (
        <Card className="mb-2 px-4 pb-1 pt-4">
          <MutedText variant="overline">{t('generation.suggestions')}</MutedText>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion}
              icon="chef-hat"
              title={suggestion}
              onPress={() => onSelectSuggestion(suggestion)}
            />
          ))}
        </Card>
      )}
      {status !== 'active' && <Footnote icon="check" text={t('generation.noFreeRecipeUsed')} />}
    </StatusView>
  );
}
