import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupItem } from '../../components/ListGroup';
import { useContentStyle } from '../../components/Screen';
import type { DateKey } from '../../domain/dates';
import type { GroceryRow } from '../../domain/grocery';
import type { GroceryList, GrocerySection } from '../../store/selectors/grocerySelectors';
import { AisleHeader } from './AisleHeader';
import { AtHomeSection } from './AtHomeSection';
import { CustomItemRow } from './CustomItemRow';
import { IngredientRow } from './IngredientRow';

const INITIAL_ITEM_COUNT = 14;

type ListItem =
  | { key: string; section: GrocerySection }
  // `row` is null for a custom item, whose id is `key`.
  | { key: string; row: GroceryRow | null; isFirst: boolean; isLast: boolean };

function flattenSection(section: GrocerySection): ListItem[] {
  const rows = [
    ...section.rows.map(row => ({ key: row.ingredientId, row })),
    ...section.customItemIds.map(id => ({ key: id, row: null })),
  ];
  return [
    { key: `aisle/${section.aisle}`, section },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

interface GroceryListViewProps {
  list: GroceryList;
  weekStart: DateKey;
  isEditable: boolean;
  header: ReactElement;
}

export function GroceryListView({
  list,
  weekStart,
  isEditable,
  header,
}: GroceryListViewProps): ReactElement {
  const contentStyle = useContentStyle();
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(() => list.sections.flatMap(flattenSection), [list]);

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    if ('section' in item) return <AisleHeader section={item.section} />;
    return (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        {item.row ? (
          <IngredientRow row={item.row} weekStart={weekStart} isEditable={isEditable} />
        ) : (
          <CustomItemRow itemId={item.key} weekStart={weekStart} isEditable={isEditable} />
        )}
      </GroupItem>
    );
  };

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={
        list.atHomeRows.length > 0 ? (
          <AtHomeSection rows={list.atHomeRows} isEditable={isEditable} />
        ) : null
      }
      contentContainerStyle={contentStyle}
    />
  );
}
