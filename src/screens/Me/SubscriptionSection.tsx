import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBillingFeedback } from '../../hooks/useBillingFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { restorePurchases } from '../../store/thunks/billingThunks';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function SubscriptionSection(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { billing, links } = useServices();
  const showToast = useToast();
  const reportOutcome = useBillingFeedback();
  const status = useSubscriptionStatus();
  const isPro = useAppSelector(selectIsPro);
  const productId = useAppSelector(state => state.entitlement?.productId);
  const isBusy = useAppSelector(state => state.session.billingOperation !== null);

  const openManagementPage = (id: string): void => {
    links
      .openUrl(billing.getManagementUrl(id))
      .catch(() => showToast({ message: t('me.manageFailed'), tone: 'error' }));
  };

  return (
    <Section title={t('me.subscription')}>
      <ListGroup>
        <ListRow icon="ribbon-outline" label={t('me.status')} value={status} />
        {!isPro && (
          <ListRow
            icon="lock-open-outline"
            label={t('pro.unlock')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {productId !== undefined && (
          <ListRow
            icon="card-outline"
            label={t('me.manage')}
            onPress={() => openManagementPage(productId)}
          />
        )}
        <ListRow
          icon="refresh"
          label={t('paywall.restore')}
          isLoading={isBusy}
          onPress={() => void dispatch(restorePurchases()).then(reportOutcome)}
        />
      </ListGroup>
    </Section>
  );
}
