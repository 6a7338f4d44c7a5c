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
import { useAppDispatch } from '../../store/hooks';
import { toggleFilter } from '../../store/slices/settingsSlice';

const BULK_RECIPES = catalogue.recipes.filter(recipe => matchesFilters(recipe, ['bulk']));

export function BulkBanner(): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { isNarrow, isLargeText } = useLayout();
  const subtitle = t('explore.bulkSubtitle', { total: BULK_RECIPES.length, ...BULK_KCAL_RANGE });
  return (
    <Touchable
      label={`${t('explore.bulkTitle')}, ${subtitle}`}
      onPress={() => dispatch(toggleFilter('bulk'))}
      style={[cardStyles.summary, styles.banner]}
    >
      <Column fill>
        <AppText variant="subheading" color="onSummary">
          {t('explore.bulkTitle')}
        </AppText>
        <AppText variant="caption" color="onSummaryMuted">
          {subtitle}
        </AppText>
      </Column>
      {!isLargeText && !isNarrow && (
        <View style={styles.photos}>
          {BULK_RECIPES.slice(0, 3).map(recipe => (
            <RecipePhoto key={recipe.id} recipe={recipe} style={styles.photo} isThumbnail />
          ))}
        </View>
      )}
      <Icon name="chevron-forward" size={18} color="onSummary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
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
