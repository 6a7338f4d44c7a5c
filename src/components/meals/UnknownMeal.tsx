import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../Button';
import { CenteredScrollView } from '../CenteredScrollView';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** The screen for a recipe id that the catalogue lacks. */
export function UnknownMeal(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <CenteredScrollView>
        <EmptyState
          icon="restaurant-outline"
          title={t('meal.unknown')}
          message={t('meal.unknownMessage')}
        >
          <Button label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </CenteredScrollView>
    </Screen>
  );
}
