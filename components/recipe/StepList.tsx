import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Recipe } from '@/domain/recipe/savedRecipe';
import { renderStepSegments } from '@/domain/recipe/stepTemplate';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Footnote } from '../shared/Footnote';
import { Pill } from '../shared/Pill';
import { SectionHeading } from '../shared/SectionHeading';
import { formatDuration } from './recipeLabels';

const MAX_SINGLE_BATCH_SERVINGS = 4;
/** Keeps a number on the same line as its unit. */
const NO_BREAK_SPACE = '\u00A0';

export function StepList({
  recipe: { stepDetails, servings, baseServings, activeMinutes },
}: {
  recipe: Recipe;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('recipe.steps')}>
        <MutedText variant="caption">
          {t('recipe.activeTime', { duration: formatDuration(activeMinutes) })}
        </MutedText>
      </SectionHeading>
      <Card className="gap-4 p-4">
        {stepDetails.map(({ section, template, durationMinutes }, stepIndex) => (
          <Fragment key={stepIndex}>
            {section !== null && section !== stepDetails[stepIndex - 1]?.section && (
              <AppText role="heading" variant="overline" color="primary-text" className="-mb-1.5">
                {section}
              </AppText>
            )}
            <View accessible className="flex-row items-start gap-3">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-subtle">
                <AppText variant="smallStrong" color="primary-text" maxFontSizeMultiplier={1.2}>
                  {stepIndex + 1}
                </AppText>
              </View>
              <View className="flex-1 items-start gap-1.5">
                <AppText className="max-w-full">
                  {renderStepSegments(template, servings / baseServings).map(
                    ({ text, isQuantity }, segmentIndex) =>
                      isQuantity ? (
                        <AppText key={segmentIndex} variant="bodyStrong">
                          {text.replace(' ', NO_BREAK_SPACE)}
                        </AppText>
                      ) : (
                        text
                      ),
                  )}
                </AppText>
                {durationMinutes ? (
                  <Pill tone="neutral" icon="clock" label={formatDuration(durationMinutes)} />
                ) : null}
              </View>
            </View>
          </Fragment>
        ))}
        {servings > MAX_SINGLE_BATCH_SERVINGS && <Footnote icon="clock" text={t('recipe.largeBatch')} />}
      </Card>
    </>
  );
}
