import type { ReactElement } from 'react';
import type { Recipe } from '../../domain/catalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavourite } from '../../hooks/useFavourite';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { MealPage } from './MealPage';

/** The screen for a locked recipe: its photo and title, and the way to unlock it. */
export function LockedMeal({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const [isFavourite] = useFavourite(recipe.id);
  return (
    <MealPage
      recipe={recipe}
      // A favourite from an earlier subscription can still be removed.
      hasHeart={isFavourite}
      footer={
        <Button
          label={t('pro.unlock')}
          icon="lock-open-outline"
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      <Card>
        <EmptyState
          icon="lock-closed-outline"
          title={t('pro.name')}
          message={t('meal.lockedMessage')}
          isCompact
        />
      </Card>
    </MealPage>
  );
}
