import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import type { Recipe } from '../../domain/catalogue';
import type { RecipeEntry } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={15} color="textMuted" />
      <AppText variant="note" color="textMuted" maxFontSizeMultiplier={1.6}>
        {text}
      </AppText>
    </Row>
  );
}

interface MealFactsProps {
  recipe: Recipe;
  entry: RecipeEntry | undefined;
}

/** The recipe's time, cost and figures for one portion, and the day of `entry`. */
export function MealFacts({ recipe, entry }: MealFactsProps): ReactElement {
  const { t, formatDuration, formatPrice, formatKcal, formatProtein, formatLongDate } =
    useFormatter();
  const perServing = t('meal.perServing', {
    kcal: formatKcal(recipe.kcalPerServing),
    protein: formatProtein(recipe.proteinPerServing),
  });
  return (
    <>
      <Row wrap style={styles.facts}>
        <Fact icon="time-outline" text={formatDuration(recipe.minutes)} />
        <Fact icon="wallet-outline" text={formatPrice(recipe.costPerServingEur)} />
        <AppText
          variant="note"
          color="textMuted"
          maxFontSizeMultiplier={1.6}
          style={layoutStyles.shrink}
        >
          {perServing}
        </AppText>
      </Row>
      {entry && (
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.6}>
          {`${formatLongDate(entry.date)} · ${t(`slots.${entry.slot}`)}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: 0, marginTop: 2 },
  fact: { columnGap: 3 },
});
