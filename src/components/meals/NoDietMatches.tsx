import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** The empty state of a list whose every meal the diet settings exclude. */
export function NoDietMatches(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="nutrition-outline" title={t('diet.noMeals')} message={t('diet.noMealsHint')}>
      <Button label={t('diet.title')} onPress={() => navigation.navigate('Diet')} />
    </EmptyState>
  );
}
