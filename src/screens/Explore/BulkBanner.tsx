import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RecipePhoto } from '../../components/meals/RecipePhoto';
import { Column } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import { BULK_KCAL_RANGE, matchesFilters } from '../../domain/filters';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExcludedRecipeIds } from '../../store/selectors/recipeSelectors';
import { toggleFilter } from '../../store/slices/settingsSlice';

const BULK_RECIPES = catalogue.recipes.filter(recipe => matchesFilters(recipe, ['bulk']));

/** Turns the Bulk filter on, and heads the collection while it is on. */
export function BulkBanner({ isActive }: { isActive: boolean }): ReactElement | null {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { isNarrow, isLargeText } = useLayout();
  const excludedIds = useAppSelector(selectExcludedRecipeIds);
  const recipes = BULK_RECIPES.filter(recipe => !excludedIds.has(recipe.id));
  if (recipes.length === 0) return null;

  const subtitle = t('explore.bulkSubtitle', { count: recipes.length, ...BULK_KCAL_RANGE });
  const content = (
    <>
      <Column fill>
        <AppText variant="subheading" color="onSummary" maxFontSizeMultiplier={1.3}>
          {t('explore.bulkTitle')}
        </AppText>
        <AppText variant="caption" color="onSummaryMuted" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </AppText>
      </Column>
      {!isLargeText && !isNarrow && (
        <View style={styles.photos}>
          {recipes.slice(0, 3).map(recipe => (
            <RecipePhoto key={recipe.id} recipe={recipe} style={styles.photo} isThumbnail />
          ))}
        </View>
      )}
    </>
  );
  const style = [cardStyles.summary, styles.banner];
  if (isActive)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={`${t('explore.bulkTitle')}, ${subtitle}`}
      onPress={() => dispatch(toggleFilter('bulk'))}
      style={style}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="onSummary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: 14,
    paddingHorizontal: spacing.md,
  },
  photos: { flexDirection: 'row', paddingLeft: 12 },
  photo: {
    width: 46,
    height: 46,
    marginLeft: -12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.summarySurface,
  },
}));
