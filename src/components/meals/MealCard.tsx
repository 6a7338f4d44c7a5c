import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { isRecipeLocked } from '../../domain/recipeAccess';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectExcludedRecipeIds } from '../../store/selectors/recipeSelectors';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { AppText } from '../AppText';
import { useCardStyles } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { CornerAddButton, CornerHeart, CornerLock } from './CardCorner';
import { DietConflictLabel } from './DietConflictLabel';
import { RecipePhoto } from './RecipePhoto';

const SMALL_CARD_WIDTH = 160;

export interface MealCardActions {
  onOpen: (recipe: Recipe) => void;
  /** When set, an add button takes the place of the heart. */
  onAdd?: (recipe: Recipe) => void;
}

interface MealCardProps extends MealCardActions {
  recipe: Recipe;
  width: number;
}

export const MealCard = memo(function MealCard({
  recipe,
  width,
  onOpen,
  onAdd,
}: MealCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const { t, getRecipeTitle, formatKcal, formatProtein, formatDuration } = useFormatter();
  const isLocked = useAppSelector(state => isRecipeLocked(recipe, selectIsPro(state)));
  const hasDietConflict = useAppSelector(state => selectExcludedRecipeIds(state).has(recipe.id));

  const title = getRecipeTitle(recipe);
  const protein = formatProtein(recipe.proteinPerServing);
  const kcal = formatKcal(recipe.kcalPerServing);
  const duration = formatDuration(recipe.minutes);
  const spokenParts = [
    title,
    protein,
    kcal,
    duration,
    hasDietConflict && t('meal.dietConflict'),
    isLocked && t('meal.locked'),
  ];

  const renderCorner = (): ReactElement => {
    if (isLocked) return <CornerLock />;
    if (onAdd) return <CornerAddButton recipe={recipe} onPress={() => onAdd(recipe)} />;
    return <CornerHeart recipe={recipe} />;
  };

  return (
    <View style={[cardStyles.surface, { width }]}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(recipe)}
        style={styles.button}
      >
        <View>
          <RecipePhoto recipe={recipe} style={styles.photo} />
          <View style={styles.duration}>
            <Pill icon="time-outline" text={duration} color="onSummary" background="photoBadge" />
          </View>
        </View>
        <View style={styles.texts}>
          <AppText variant={width < SMALL_CARD_WIDTH ? 'label' : 'bodyStrong'}>{title}</AppText>
          {hasDietConflict && <DietConflictLabel />}
          <Row wrap spread style={styles.figures}>
            <AppText variant="captionStrong" color="primary">
              {protein}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {kcal}
            </AppText>
          </Row>
        </View>
      </Touchable>
      {renderCorner()}
    </View>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  photo: {
    width: '100%',
    aspectRatio: 1.1,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  duration: { position: 'absolute', left: 8, bottom: 8 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.sm },
  figures: { columnGap: 4, rowGap: 0 },
});
