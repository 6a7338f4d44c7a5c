import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { RoundTick } from '../../components/RoundTick';
import { layoutStyles } from '../../components/layoutStyles';
import { Column, Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import type { Product } from '../../services/billing';

interface ProductCardProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

/** Both stores require the billed price to stand out more than the trial. */
export function ProductCard({
  product,
  isSelected,
  isDisabled,
  onSelect,
}: ProductCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const { t } = useFormatter();
  const { period, displayPrice, trialDays } = product;
  const name = t(`paywall.periods.${period}`);
  const trial = trialDays === null ? null : t('paywall.trial', { count: trialDays });
  return (
    <Touchable
      role="radio"
      label={[name, t(`paywall.price.${period}`, { price: displayPrice }), trial]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[cardStyles.surface, styles.card, isSelected && cardStyles.selected]}
    >
      <RoundTick isTicked={isSelected} />
      <Row fill wrap spread style={styles.texts}>
        <Column style={layoutStyles.shrink}>
          <Row wrap gap="xs">
            <AppText variant="button">{name}</AppText>
            {trial !== null && <Pill text={trial} color="onPrimary" background="primary" />}
          </Row>
          <AppText variant="caption" color="textMuted">
            {t(`paywall.billed.${period}`)}
          </AppText>
        </Column>
        <AppText variant="subheading">{displayPrice}</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { rowGap: 2 },
});
