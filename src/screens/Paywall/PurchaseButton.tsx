import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/getFormatter';
import type { Product } from '../../services/billing';
import { useAppSelector } from '../../store/hooks';

function formatTerms({ period, displayPrice, trialDays }: Product, { t }: Formatter): string {
  const price = t(`paywall.price.${period}`, { price: displayPrice });
  if (trialDays === null) return t('paywall.terms', { price });
  return t('paywall.trialTerms', { trial: t('paywall.trial', { count: trialDays }), price });
}

interface PurchaseButtonProps {
  product: Product;
  onPress: () => void;
}

/** The button under the terms that it accepts, so that the two are always in view together. */
export function PurchaseButton({ product, onPress }: PurchaseButtonProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const operation = useAppSelector(state => state.session.billingOperation);
  return (
    <Column gap="xs">
      <AppText variant="caption" maxFontSizeMultiplier={1.3} isCentered>
        {formatTerms(product, formatter)}
      </AppText>
      <Button
        label={product.trialDays === null ? t('paywall.subscribe') : t('paywall.startTrial')}
        isLoading={operation === 'purchase'}
        isDisabled={operation === 'restore'}
        onPress={onPress}
      />
    </Column>
  );
}
