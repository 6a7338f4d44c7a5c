import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MealBrowser } from '../../components/meals/MealBrowser';
import { AddToPlanSheet } from '../../components/plan/AddToPlanSheet';
import { QuickEntrySheet } from '../../components/plan/QuickEntrySheet';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import { spacing } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenRecipe } from '../../hooks/useOpenRecipe';
import { useOverlay } from '../../hooks/useOverlay';
import type { ScreenProps } from '../../navigation/routes';

export function MealPickerScreen({ route, navigation }: ScreenProps<'MealPicker'>): ReactElement {
  const { date } = route.params;
  const { t, formatLongDate } = useFormatter();
  const { openOverlay } = useOverlay();
  const openRecipe = useOpenRecipe(date);
  const [query, setQuery] = useState('');

  const addOnePortion = useCallback(
    (recipe: Recipe) =>
      openOverlay(
        <AddToPlanSheet
          recipe={recipe}
          serving={{ scale: 1, boosterIds: [] }}
          date={date}
          onAdded={() => navigation.goBack()}
        />,
      ),
    [date, navigation, openOverlay],
  );

  const quickEntryRow = (
    <View style={styles.quickEntry}>
      <ListGroup>
        <ListRow
          icon="cafe-outline"
          label={t('quickEntry.title')}
          value={t('quickEntry.description')}
          onPress={() =>
            openOverlay(<QuickEntrySheet date={date} onSaved={() => navigation.goBack()} />)
          }
        />
      </ListGroup>
    </View>
  );

  return (
    <Screen>
      <StackHeader title={t('plan.addMealTitle')} caption={formatLongDate(date)} isFullWidth />
      <SearchField
        query={query}
        onChangeQuery={setQuery}
        placeholder={t('explore.searchPlaceholder')}
      />
      <MealBrowser
        query={query}
        onClearQuery={() => setQuery('')}
        banner={quickEntryRow}
        onOpen={openRecipe}
        onAdd={addOnePortion}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ quickEntry: { marginBottom: spacing.sm } });
