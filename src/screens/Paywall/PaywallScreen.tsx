import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PhotoStrip } from '../../components/meals/PhotoStrip';
import { Notice } from '../../components/Notice';
import { PhotoPage } from '../../components/PhotoPage';
import { layoutStyles } from '../../components/layoutStyles';
import { Column } from '../../components/Flex';
import { ProBenefits } from '../../components/ProBenefits';
import { spacing } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import { useBillingFeedback } from '../../hooks/useBillingFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { purchaseProduct, restorePurchases } from '../../store/thunks/billingThunks';
import type { Product } from '../../services/billing';
import type { BillingOutcome } from '../../store/thunks/billingThunks';
import { DocumentLinks } from './DocumentLinks';
import { LoadingProducts } from './LoadingProducts';
import { ProductCard } from './ProductCard';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseSuccess } from './PurchaseSuccess';
import { useProducts } from './useProducts';

const FREE_RECIPE_COUNT = catalogue.recipes.filter(recipe => recipe.isFree).length;
const CANCELLATION_KEY =
  Platform.OS === 'android' ? 'paywall.cancelGooglePlay' : 'paywall.cancelAppStore';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { height, isWide } = useLayout();
  const reportOutcome = useBillingFeedback();
  const [productsState, reloadProducts] = useProducts();
  const [period, setPeriod] = useState<Product['period']>('yearly');
  const isPro = useAppSelector(selectIsPro);
  const operation = useAppSelector(state => state.session.billingOperation);

  // Also covers a pending purchase that is approved while this screen is open.
  if (isPro) return <PurchaseSuccess onContinue={() => navigation.goBack()} />;

  const reportUnlessActive = (outcome: BillingOutcome): void => {
    if (outcome !== 'active') reportOutcome(outcome);
  };

  const products = productsState.status === 'loaded' ? productsState.products : [];
  const selectedProduct = products.find(product => product.period === period);

  return (
    <PhotoPage
      photo={<PhotoStrip style={layoutStyles.fill} />}
      photoHeight={height * (isWide ? 0.36 : 0.22)}
      renderBar={isOverPhoto => (
        <>
          {isOverPhoto ? (
            <View />
          ) : (
            <AppText variant="button" aria-hidden>
              {t('pro.name')}
            </AppText>
          )}
          <IconButton
            icon="close"
            label={t('common.close')}
            variant={isOverPhoto ? 'onPhoto' : 'outlined'}
            onPress={() => navigation.goBack()}
          />
        </>
      )}
      footer={
        selectedProduct && (
          <PurchaseButton
            product={selectedProduct}
            onPress={() =>
              void dispatch(purchaseProduct(selectedProduct.id)).then(reportUnlessActive)
            }
          />
        )
      }
    >
      <Column>
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.5}>
          {t('pro.name')}
        </AppText>
        <AppText variant="title" role="heading">
          {t('paywall.title')}
        </AppText>
      </Column>
      <ProBenefits />
      {productsState.status === 'loading' && <LoadingProducts />}
      {productsState.status === 'failed' && (
        <Notice icon="cloud-offline-outline" message={t('paywall.productsFailed')}>
          <TextButton label={t('common.retry')} color="warning" onPress={reloadProducts} />
        </Notice>
      )}
      {productsState.status === 'loaded' && (
        <>
          <Column
            gap="sm"
            role="radiogroup"
            aria-label={t('paywall.plans')}
            style={styles.products}
          >
            {products.map(product => (
              <ProductCard
                key={product.id}
                product={product}
                isSelected={product === selectedProduct}
                isDisabled={operation !== null}
                onSelect={() => setPeriod(product.period)}
              />
            ))}
          </Column>
          <AppText variant="caption" color="textMuted" isCentered>
            {`${t(CANCELLATION_KEY)} ${t('paywall.freeTier', { total: FREE_RECIPE_COUNT })}`}
          </AppText>
        </>
      )}
      <Column style={styles.links}>
        <TextButton
          label={t('paywall.restore')}
          isLoading={operation === 'restore'}
          isDisabled={operation === 'purchase'}
          onPress={() => void dispatch(restorePurchases()).then(reportUnlessActive)}
        />
        <DocumentLinks />
      </Column>
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  products: { marginTop: spacing.sm },
  links: { marginTop: -spacing.sm },
});
