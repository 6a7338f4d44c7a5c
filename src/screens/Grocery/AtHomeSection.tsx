import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/spacing';
import type { GroceryRow } from '../../domain/grocery';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { formatRowAmount } from './groceryText';
import { IngredientSheet } from './IngredientSheet';

/** The week's staples that are marked Always at home. Collapsed at first. */
export function AtHomeSection({
  rows,
  isEditable,
}: {
  rows: GroceryRow[];
  isEditable: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const { openOverlay } = useOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `${formatter.t('grocery.alwaysAtHome')} (${rows.length})`;
  return (
    <>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="home-outline" color="primary" />
        <AppText variant="button" style={layoutStyles.fill}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <ListGroup>
          {rows.map(row => (
            <ListRow
              key={row.ingredientId}
              label={formatter.getIngredientName(row.ingredientId)}
              value={formatRowAmount(row, formatter)}
              onPress={isEditable ? () => openOverlay(<IngredientSheet row={row} />) : undefined}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
  },
});
