import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LabelledSwitch } from '../../components/LabelledSwitch';
import { ListGroup } from '../../components/ListGroup';
import { listRowStyles } from '../../components/ListRow';
import { MealThumbnail } from '../../components/meals/MealThumbnail';
import { Sheet } from '../../components/overlay/Sheet';
import { Column } from '../../components/Flex';
import { catalogue } from '../../data/catalogue';
import { listIngredientUses } from '../../domain/grocery';
import type { GroceryRow } from '../../domain/grocery';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedWeekEntries } from '../../store/selectors/planSelectors';
import { toggleAlwaysAtHome } from '../../store/slices/settingsSlice';
import { formatRowAmount } from './groceryText';

/** The meals that need an ingredient and, for a pantry staple, the Always at home switch. */
export function IngredientSheet({ row }: { row: GroceryRow }): ReactElement {
  const { ingredientId, ingredient } = row;
  const formatter = useFormatter();
  const { t, getIngredientName, getMealName, formatWeekday, formatIngredientGrams } = formatter;
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  const entries = useAppSelector(selectSelectedWeekEntries);
  const isAtHome = useAppSelector(state =>
    state.settings.alwaysAtHomeIngredientIds.includes(ingredientId),
  );

  return (
    <Sheet title={getIngredientName(ingredientId)} caption={formatRowAmount(row, formatter)}>
      {(ingredient.isPantryStaple || isAtHome) && (
        <LabelledSwitch
          label={t('grocery.alwaysAtHome')}
          hint={t('grocery.alwaysAtHomeHint')}
          isOn={isAtHome}
          onToggle={() => dispatch(toggleAlwaysAtHome(ingredientId))}
        />
      )}
      <Column gap="xs">
        <AppText variant="label" color="textMuted" role="heading">
          {t('grocery.neededFor')}
        </AppText>
        <ListGroup>
          {listIngredientUses(ingredientId, entries, catalogue).map(({ entry, grams }) => (
            <View key={entry.id} accessible style={listRowStyles.row}>
              {!isLargeText && <MealThumbnail meal={entry} size={40} />}
              <Column fill>
                <AppText variant="label">{getMealName(entry)}</AppText>
                <AppText variant="caption" color="textMuted">
                  {[
                    formatWeekday(entry.date),
                    t(`slots.${entry.slot}`),
                    formatIngredientGrams(grams),
                  ].join(' · ')}
                </AppText>
              </Column>
            </View>
          ))}
        </ListGroup>
      </Column>
    </Sheet>
  );
}
