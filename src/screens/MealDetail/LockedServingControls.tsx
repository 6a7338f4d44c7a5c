import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';

/** Stands in for `ServingControls` without Pro. */
export function LockedServingControls(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const openPaywall = (): void => navigation.navigate('Paywall');
  return (
    <ListGroup>
      <ListRow
        icon="lock-closed-outline"
        label={t('meal.portions')}
        value={t('pro.badge')}
        onPress={openPaywall}
      />
      <ListRow
        icon="lock-closed-outline"
        label={t('meal.kcalTarget')}
        value={t('pro.badge')}
        onPress={openPaywall}
      />
    </ListGroup>
  );
}
