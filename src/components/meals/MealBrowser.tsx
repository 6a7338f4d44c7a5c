import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecipeResults } from '../../store/selectors/recipeSelectors';
import { clearFilters } from '../../store/slices/settingsSlice';
import { AppText } from '../AppText';
import { Button, TextButton } from '../Button';
import { Deferred } from '../Deferred';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Column, Row } from '../Flex';
import { Touchable } from '../Touchable';
import { FilterChips } from './FilterChips';
import type { MealCardActions } from './MealCard';
import { MealGrid } from './MealGrid';
import { NoDietMatches } from './NoDietMatches';

interface MealBrowserProps extends MealCardActions {
  query: string;
  onClearQuery: () => void;
  /** Shown above the grid. */
  banner: ReactNode;
}

/** The filter chips over the grid of the meals that match them and `query`. */
export function MealBrowser({
  query,
  onClearQuery,
  banner,
  ...cardActions
}: MealBrowserProps): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeFilters = useAppSelector(state => state.settings.activeFilters);
  const { recipes, hiddenCount } = useAppSelector(state => selectRecipeResults(state, query));
  const hasQuery = query.trim() !== '';
  const hasFilters = activeFilters.length > 0;
  const isEmptyByDiet = recipes.length === 0 && !hasQuery && !hasFilters;
  const hiddenMessage = t('explore.hiddenByDiet', { count: hiddenCount });

  const clearCriteria = (): void => {
    onClearQuery();
    dispatch(clearFilters());
  };

  const header = (
    <Column>
      {banner}
      {hasFilters && (
        <Row wrap spread style={styles.activeFilters}>
          <AppText variant="note" color="textMuted" style={layoutStyles.shrink}>
            {activeFilters.map(filterId => t(`filters.${filterId}`)).join(' · ')}
          </AppText>
          {recipes.length > 0 && <TextButton label={t('common.clear')} onPress={clearCriteria} />}
        </Row>
      )}
      {hiddenCount > 0 && !isEmptyByDiet && (
        <Touchable
          label={hiddenMessage}
          onPress={() => navigation.navigate('Diet')}
          style={styles.hiddenRow}
        >
          <Icon name="eye-off-outline" size={16} color="textMuted" />
          <AppText variant="note" color="textMuted" style={layoutStyles.fill}>
            {hiddenMessage}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Touchable>
      )}
    </Column>
  );

  const emptyState = isEmptyByDiet ? (
    <NoDietMatches />
  ) : (
    <EmptyState
      icon={hasQuery ? 'search-outline' : 'funnel-outline'}
      title={hasQuery ? t('explore.noSearchResults') : t('explore.noMatches')}
      message={hasQuery ? t('explore.noSearchResultsHint') : t('explore.noMatchesHint')}
    >
      <Button label={t('common.clear')} onPress={clearCriteria} />
    </EmptyState>
  );

  return (
    <>
      <FilterChips />
      <Deferred>
        <MealGrid
          {...cardActions}
          recipes={recipes}
          header={header}
          emptyState={emptyState}
          scrollResetKey={`${activeFilters.join()}/${query}`}
        />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  activeFilters: { rowGap: 0, minHeight: MIN_TOUCH_SIZE },
  hiddenRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
