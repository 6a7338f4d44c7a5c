import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import type { Booster, Recipe } from '../../domain/catalogue';
import { listAllergens } from '../../domain/diet';
import { calculateMacros } from '../../domain/nutrition';
import type { Serving } from '../../domain/scaling';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectExcludedIngredientIds } from '../../store/selectors/recipeSelectors';

interface BoosterSectionProps {
  recipe: Recipe;
  serving: Serving;
  isLocked: boolean;
  onToggle: (boosterId: string) => void;
}

/** Offers the boosters that fit the diet, and any that the serving already has. */
export function BoosterSection({
  recipe,
  serving,
  isLocked,
  onToggle,
}: BoosterSectionProps): ReactElement | null {
  const cardStyles = useCardStyles();
  const { t, getIngredientName, formatIngredientGrams, formatSignedKcal } = useFormatter();
  const { fontScale } = useLayout();
  const excludedIds = useAppSelector(selectExcludedIngredientIds);
  const boosters = recipe.boosters.filter(
    ({ id, ingredientId }) => serving.boosterIds.includes(id) || !excludedIds.has(ingredientId),
  );
  if (boosters.length === 0) return null;

  const renderBooster = ({ id, ingredientId, grams }: Booster): ReactElement => {
    const amount = { ingredientId, grams: grams * serving.scale };
    const { kcal } = calculateMacros([amount], catalogue.ingredientsById);
    const name = getIngredientName(ingredientId);
    const details = `${formatIngredientGrams(amount.grams)} · ${formatSignedKcal(kcal)}`;
    const allergens = listAllergens([amount], catalogue.ingredientsById).map(allergen =>
      t(`allergens.${allergen}`),
    );
    const isSelected = serving.boosterIds.includes(id);
    const unselectedIcon = isLocked ? 'lock-closed-outline' : 'add-circle-outline';
    return (
      <Touchable
        key={id}
        role="checkbox"
        label={[name, details, ...allergens].join(', ')}
        aria-checked={isSelected}
        onPress={() => onToggle(id)}
        style={[
          cardStyles.surface,
          styles.booster,
          { flexBasis: 170 * fontScale },
          isSelected && cardStyles.selected,
        ]}
      >
        <Column fill>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
          {allergens.length > 0 && (
            <AppText variant="caption" color="textMuted">
              {t('meal.contains', { allergens: allergens.join(', ') })}
            </AppText>
          )}
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : unselectedIcon}
          size={isLocked ? 18 : 24}
          color="primary"
        />
      </Touchable>
    );
  };

  return (
    <Section title={t('meal.boosters')}>
      <Row wrap style={styles.boosters}>
        {boosters.map(renderBooster)}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  boosters: { alignItems: 'stretch' },
  booster: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 12,
  },
});
