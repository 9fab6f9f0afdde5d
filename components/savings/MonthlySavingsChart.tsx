import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatSavings } from '@/domain/money';
import type { MonthlySavings } from '@/domain/savings/totals';
import { usePalette } from '@/hooks/usePalette';
import { formatDate } from '@/lib/i18n';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';

const CHART_HEIGHT = 120;
/** The screen margins and the card's padding. */
const HORIZONTAL_INSET = 72;
const BAR_GAP = 7;
const MIN_BAR_RATIO = 0.035;

interface MonthBarsProps {
  months: readonly MonthlySavings[];
  selectedIndex: number;
}

function MonthBars({ months, selectedIndex }: MonthBarsProps) {
  const palette = usePalette();
  const chartWidth = useSafeAreaFrame().width - HORIZONTAL_INSET;
  const maxCents = Math.max(1, ...months.map(({ savedCents }) => savedCents));
  const bars = months.map(({ savedCents }, index) => ({
    value: 100 * Math.max(MIN_BAR_RATIO, savedCents / maxCents),
    frontColor: palette[index === selectedIndex ? 'primary-text' : savedCents > 0 ? 'chart-bar' : 'border'],
  }));
  return (
    <BarChart
      data={bars}
      width={chartWidth}
      height={CHART_HEIGHT}
      maxValue={100}
      barWidth={chartWidth / months.length - BAR_GAP}
      spacing={BAR_GAP}
      initialSpacing={BAR_GAP / 2}
      endSpacing={0}
      barBorderRadius={6}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      xAxisLabelsHeight={0}
      hideYAxisText
      hideAxesAndRules
      disableScroll
      disablePress
    />
  );
}

export function MonthlySavingsChart({
  months,
  totalCents,
}: {
  months: readonly MonthlySavings[];
  totalCents: number;
}) {
  const { t } = useTranslation();
  const currentMonthIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentMonthIndex);
  const selected = months[selectedIndex];
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View accessible className="gap-1">
          <MutedText variant="overline">{t('savings.total')}</MutedText>
          <AppText variant="display">{formatSavings(totalCents)}</AppText>
        </View>
        {selected && (
          <View accessible testID="selected-month" className="grow items-end gap-1">
            <MutedText variant="overline">
              {selectedIndex === currentMonthIndex
                ? t('savings.thisMonth')
                : formatDate(selected.month, 'shortMonth')}
            </MutedText>
            <AppText variant="heading" color="primary-text">
              {formatSavings(selected.savedCents)}
            </AppText>
          </View>
        )}
      </View>
      <View style={{ height: CHART_HEIGHT + 24 }}>
        <View aria-hidden className="overflow-hidden" style={{ height: CHART_HEIGHT + 2 }}>
          <MonthBars months={months} selectedIndex={selectedIndex} />
        </View>
        {months.every(({ savedCents }) => savedCents === 0) && (
          <MutedText className="absolute inset-x-6 top-8 text-center">{t('savings.emptyChart')}</MutedText>
        )}
        {/* One full-height target per month, which is also the chart's text alternative. */}
        <View role="radiogroup" aria-label={t('savings.chartLabel')} className="absolute inset-0 flex-row">
          {months.map(({ month, savedCents }, index) => (
            <Pressable
              key={month}
              role="radio"
              aria-checked={index === selectedIndex}
              aria-label={t('savings.monthLabel', {
                month: formatDate(month, 'month'),
                amount: formatSavings(savedCents),
              })}
              onPress={() => setSelectedIndex(index)}
              className="flex-1 items-center justify-end"
            >
              <AppText
                variant={index === selectedIndex ? 'captionStrong' : 'caption'}
                color={index === selectedIndex ? 'primary-text' : 'foreground-muted'}
                maxFontSizeMultiplier={1.2}
              >
                {formatDate(month, 'monthInitial')}
              </AppText>
            </Pressable>
          ))}
        </View>
      </View>
    </Card>
  );
}
