import type { ReactElement } from 'react';
import type { Recipe } from '../../domain/catalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavourite } from '../../hooks/useFavourite';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ProBenefits } from '../ProBenefits';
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
      <Notice tone="primary" icon="lock-closed-outline" message={t('meal.lockedMessage')} />
      <Card>
        <ProBenefits />
      </Card>
    </MealPage>
  );
}
