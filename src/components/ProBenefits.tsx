import type { ReactElement } from 'react';
import { catalogue } from '../data/catalogue';
import { useFormatter } from '../hooks/useFormatter';
import { BenefitList } from './BenefitList';

export function ProBenefits(): ReactElement {
  const { t } = useFormatter();
  return (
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
  );
}
