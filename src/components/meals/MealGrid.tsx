import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItem, ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { MealCard } from './MealCard';
import type { MealCardActions } from './MealCard';

const CARD_GAP = spacing.sm;
const PREFERRED_CARD_WIDTH = 180;
const INITIAL_ROW_COUNT = 3;

interface MealGridProps extends MealCardActions {
  recipes: readonly Recipe[];
  header?: ReactElement;
  emptyState: ReactElement;
  /** The grid starts again from its top when this value changes. */
  scrollResetKey?: string;
}

function useGridColumns(): { columnCount: number; cardWidth: number } {
  const { width, fontScale, isLargeText } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const availableWidth = width - left - right - 2 * spacing.md + CARD_GAP;
  const fittingCount = Math.floor(availableWidth / (PREFERRED_CARD_WIDTH * fontScale + CARD_GAP));
  const columnCount = Math.max(isLargeText ? 1 : 2, fittingCount);
  return { columnCount, cardWidth: availableWidth / columnCount - CARD_GAP };
}

export function MealGrid({
  recipes,
  header,
  emptyState,
  scrollResetKey,
  onOpen,
  onAdd,
  onFavouriteRemoved,
}: MealGridProps): ReactElement {
  const { photoCache } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { columnCount, cardWidth } = useGridColumns();
  const listRef = useRef<FlatList<Recipe>>(null);
  useScrollToTop(listRef);

  const prioritizeVisiblePhotos = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Recipe>[] }) =>
      photoCache.prioritizePhotos(viewableItems.map(({ item }) => item.photoKey)),
    [photoCache],
  );
  const renderCard: ListRenderItem<Recipe> = useCallback(
    ({ item }) => (
      <MealCard
        recipe={item}
        width={cardWidth}
        onOpen={onOpen}
        onAdd={onAdd}
        onFavouriteRemoved={onFavouriteRemoved}
      />
    ),
    [cardWidth, onAdd, onFavouriteRemoved, onOpen],
  );

  return (
    <FlatList
      // FlatList cannot change `numColumns` in place. A new list also renders only its first rows.
      key={`${columnCount}/${scrollResetKey}`}
      ref={listRef}
      data={recipes}
      renderItem={renderCard}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={5}
      onViewableItemsChanged={prioritizeVisiblePhotos}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
    />
  );
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  row: { gap: CARD_GAP },
  rowGap: { height: CARD_GAP },
});
