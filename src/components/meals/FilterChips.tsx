import { memo } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/spacing';
import { FILTER_IDS } from '../../domain/filters';
import type { FilterId } from '../../domain/filters';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toggleFilter } from '../../store/slices/settingsSlice';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

const FILTER_ICONS: Record<FilterId, IconName> = {
  under500Kcal: 'flame-outline',
  highProtein: 'barbell-outline',
  quick: 'time-outline',
  fewIngredients: 'list-outline',
  lowCost: 'wallet-outline',
  eatenCold: 'snow-outline',
  breakfast: 'sunny-outline',
  lightDessert: 'ice-cream-outline',
  bulk: 'trending-up-outline',
};

function FilterChip({ filterId }: { filterId: FilterId }): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(state => state.settings.activeFilters.includes(filterId));
  return (
    <Chip
      role="checkbox"
      label={t(`filters.${filterId}`)}
      icon={FILTER_ICONS[filterId]}
      isSelected={isActive}
      onPress={() => dispatch(toggleFilter(filterId))}
    />
  );
}

export const FilterChips = memo(function FilterChips(): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {FILTER_IDS.map(filterId => (
        <FilterChip key={filterId} filterId={filterId} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
