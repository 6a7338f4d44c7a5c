import { memo } from 'react';
import type { ReactElement } from 'react';
import type { DateKey } from '../../domain/dates';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCustomItem } from '../../store/selectors/grocerySelectors';
import { saveCustomItem } from '../../store/slices/planSlice';
import { CustomItemSheet } from './CustomItemSheet';
import { GroceryRowLayout } from './GroceryRowLayout';

interface CustomItemRowProps {
  itemId: string;
  weekStart: DateKey;
  isEditable: boolean;
}

export const CustomItemRow = memo(function CustomItemRow({
  itemId,
  weekStart,
  isEditable,
}: CustomItemRowProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const item = useAppSelector(state => selectCustomItem(state, weekStart, itemId));
  if (!item) return null;
  return (
    <GroceryRowLayout
      name={item.name}
      spokenLabel={item.name}
      isTicked={item.ticked}
      isEditable={isEditable}
      onToggle={() =>
        dispatch(saveCustomItem({ weekStart, item: { ...item, ticked: !item.ticked } }))
      }
      onOpenOptions={() => openOverlay(<CustomItemSheet weekStart={weekStart} item={item} />)}
    />
  );
});
