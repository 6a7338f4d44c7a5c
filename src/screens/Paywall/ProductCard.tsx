import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { RoundTick } from '../../components/RoundTick';
import { Column, Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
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
  const { isLargeText } = useLayout();
  const { period, displayPrice, trialDays } = product;
  const name = t(`paywall.periods.${period}`);
  const trial = trialDays === null ? null : t('paywall.trial', { count: trialDays });
  return (
    <View>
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
        <Row fill style={isLargeText && styles.stacked}>
          <Column fill={!isLargeText}>
            <AppText variant="button">{name}</AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
              {t(`paywall.billed.${period}`)}
            </AppText>
          </Column>
          <AppText variant="subheading">{displayPrice}</AppText>
        </Row>
      </Touchable>
      {trial !== null && (
        <View aria-hidden pointerEvents="none" style={styles.trial}>
          <Pill text={trial} color="onPrimary" background="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 14,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', rowGap: 2 },
  trial: { position: 'absolute', right: 14, transform: [{ translateY: '-50%' }], top: 0 },
});
