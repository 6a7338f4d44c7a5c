import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { isRecipeLocked } from '../../domain/recipeAccess';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectExcludedRecipeIds } from '../../store/selectors/recipeSelectors';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { AppText } from '../AppText';
import { useCardStyles } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Flex';
import { Touchable } from '../Touchable';
import { CornerAddButton, CornerHeart, CornerLock } from './CardCorner';
import { DietConflictLabel } from './DietConflictLabel';
import { RecipePhoto } from './RecipePhoto';

const SMALL_CARD_WIDTH = 165;

export interface MealCardActions {
  onOpen: (recipe: Recipe) => void;
  /** When set, an add button takes the place of the heart. */
  onAdd?: (recipe: Recipe) => void;
  onFavouriteRemoved?: (recipe: Recipe) => void;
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
  onFavouriteRemoved,
}: MealCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const { t, getRecipeTitle, formatKcal, formatProtein, formatDuration } = useFormatter();
  const { isLargeText } = useLayout();
  const isLocked = useAppSelector(state => isRecipeLocked(recipe, selectIsPro(state)));
  const hasDietConflict = useAppSelector(state => selectExcludedRecipeIds(state).has(recipe.id));

  // At large text a card spans the screen, and its texts need the height.
  const photoHeight = { height: width / (isLargeText ? 1.7 : 1.1) };
  const isSmall = width < SMALL_CARD_WIDTH;
  const title = getRecipeTitle(recipe);
  const protein = formatProtein(recipe.proteinPerServing);
  const kcal = formatKcal(recipe.kcalPerServing);
  const duration = formatDuration(recipe.minutes);
  const spokenParts = [
    title,
    hasDietConflict && t('meal.dietConflict'),
    protein,
    kcal,
    duration,
    isLocked && t('meal.locked'),
  ];

  const renderCorner = (): ReactElement => {
    if (isLocked) return <CornerLock />;
    if (onAdd) return <CornerAddButton recipe={recipe} onPress={() => onAdd(recipe)} />;
    return <CornerHeart recipe={recipe} onRemoved={onFavouriteRemoved} />;
  };

  return (
    <View style={[cardStyles.surface, { width }]}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(recipe)}
        style={styles.button}
      >
        <RecipePhoto recipe={recipe} style={[styles.photo, photoHeight]} />
        <View style={[styles.texts, isSmall && styles.smallTexts]}>
          <AppText variant={isSmall ? 'label' : 'bodyStrong'} maxFontSizeMultiplier={1.8}>
            {title}
          </AppText>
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
        <View style={[styles.photoOverlay, photoHeight]}>
          <Pill icon="time-outline" text={duration} color="onSummary" background="photoBadge" />
        </View>
      </Touchable>
      {renderCorner()}
    </View>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  photo: {
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  photoOverlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    justifyContent: 'flex-end',
    padding: 8,
  },
  smallTexts: { paddingHorizontal: 7 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.sm },
  figures: { columnGap: 4, rowGap: 0 },
});
