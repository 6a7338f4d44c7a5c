import { useState } from 'react';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/getFormatter';
import type { Product } from '../../services/billing';
import { useAppSelector } from '../../store/hooks';
import { ProductCard } from './ProductCard';

function formatTerms({ period, displayPrice, trialDays }: Product, { t }: Formatter): string {
  const price = t(`paywall.price.${period}`, { price: displayPrice });
  if (trialDays === null) return t('paywall.terms', { price });
  return t('paywall.trialTerms', { trial: t('paywall.trial', { count: trialDays }), price });
}

interface PurchaseFormProps {
  products: Product[];
  onPurchase: (productId: string) => void;
}

export function PurchaseForm({ products, onPurchase }: PurchaseFormProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const operation = useAppSelector(state => state.session.billingOperation);
  const [period, setPeriod] = useState<Product['period']>('yearly');
  const selectedProduct = products.find(product => product.period === period);

  return (
    <Column gap="sm">
      <Column gap="sm" role="radiogroup" aria-label={t('paywall.plans')}>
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
      {selectedProduct && (
        <>
          <Button
            label={
              selectedProduct.trialDays === null ? t('paywall.subscribe') : t('paywall.startTrial')
            }
            isLoading={operation === 'purchase'}
            isDisabled={operation === 'restore'}
            onPress={() => onPurchase(selectedProduct.id)}
          />
          <AppText variant="caption" isCentered>
            {formatTerms(selectedProduct, formatter)}
          </AppText>
        </>
      )}
    </Column>
  );
}
