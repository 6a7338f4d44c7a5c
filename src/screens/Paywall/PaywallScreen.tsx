import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BenefitList } from '../../components/BenefitList';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { PhotoStrip } from '../../components/meals/PhotoStrip';
import { Notice } from '../../components/Notice';
import { PhotoPage } from '../../components/PhotoPage';
import { layoutStyles } from '../../components/layoutStyles';
import { Column, Row } from '../../components/Flex';
import { spacing } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import { useBillingFeedback } from '../../hooks/useBillingFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { purchaseProduct, restorePurchases } from '../../store/thunks/billingThunks';
import type { BillingOutcome } from '../../store/thunks/billingThunks';
import { PurchaseForm } from './PurchaseForm';
import { PurchaseSuccess } from './PurchaseSuccess';
import { useProducts } from './useProducts';

const FREE_RECIPE_COUNT = catalogue.recipes.filter(recipe => recipe.isFree).length;
const CANCELLATION_KEY =
  Platform.OS === 'android' ? 'paywall.cancelGooglePlay' : 'paywall.cancelAppStore';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { height } = useLayout();
  const reportOutcome = useBillingFeedback();
  const [productsState, reloadProducts] = useProducts();
  const isPro = useAppSelector(selectIsPro);
  const operation = useAppSelector(state => state.session.billingOperation);

  // Also covers a pending purchase that is approved while this screen is open.
  if (isPro) return <PurchaseSuccess onContinue={() => navigation.goBack()} />;

  const reportProblem = (outcome: BillingOutcome): void => {
    if (outcome !== 'active') reportOutcome(outcome);
  };

  return (
    <PhotoPage
      photo={<PhotoStrip style={layoutStyles.fill} />}
      photoHeight={height * 0.24}
      renderBar={isOverPhoto => (
        <>
          <View />
          <IconButton
            icon="close"
            label={t('common.close')}
            variant={isOverPhoto ? 'onPhoto' : 'outlined'}
            onPress={() => navigation.goBack()}
          />
        </>
      )}
    >
      <Column>
        <AppText variant="label" color="primary">
          {t('pro.name')}
        </AppText>
        <AppText variant="title" role="heading">
          {t('paywall.title')}
        </AppText>
      </Column>
      <BenefitList
        benefits={[
          {
            icon: 'restaurant-outline',
            text: t('paywall.benefitMeals', { total: catalogue.recipes.length }),
          },
          { icon: 'options-outline', text: t('paywall.benefitPortions') },
          { icon: 'calendar-outline', text: t('paywall.benefitPlan') },
          { icon: 'basket-outline', text: t('paywall.benefitGrocery') },
        ]}
      />
      {productsState.status === 'loading' && (
        <Card style={styles.loading}>
          <LoadingIndicator />
        </Card>
      )}
      {productsState.status === 'failed' && (
        <Notice icon="cloud-offline-outline" message={t('paywall.productsFailed')}>
          <TextButton label={t('common.retry')} color="warning" onPress={reloadProducts} />
        </Notice>
      )}
      {productsState.status === 'loaded' && (
        <PurchaseForm
          products={productsState.products}
          onPurchase={productId => void dispatch(purchaseProduct(productId)).then(reportProblem)}
        />
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        {`${t(CANCELLATION_KEY)} ${t('paywall.freeTier', { total: FREE_RECIPE_COUNT })}`}
      </AppText>
      <Row wrap style={styles.links}>
        <TextButton
          label={t('paywall.restore')}
          isLoading={operation === 'restore'}
          isDisabled={operation === 'purchase'}
          onPress={() => void dispatch(restorePurchases()).then(reportProblem)}
        />
        {(['terms', 'privacy'] as const).map(documentId => (
          <TextButton
            key={documentId}
            label={t(`documents.${documentId}.title`)}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
      </Row>
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  loading: { height: 200 },
  links: { justifyContent: 'center', columnGap: spacing.md, rowGap: 0, marginTop: -spacing.sm },
});
