import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Row } from '../../components/Flex';
import { spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { countSectionItems, selectTickedCount } from '../../store/selectors/grocerySelectors';
import type { GrocerySection } from '../../store/selectors/grocerySelectors';

const AISLE_ICONS: Record<GrocerySection['aisle'], IconName> = {
  produce: 'leaf-outline',
  meat_fish: 'fish-outline',
  dairy: 'egg-outline',
  bakery: 'storefront-outline',
  dry_goods: 'cube-outline',
  frozen: 'snow-outline',
  condiments: 'water-outline',
  other: 'bag-handle-outline',
};

export const AisleHeader = memo(function AisleHeader({
  section,
}: {
  section: GrocerySection;
}): ReactElement {
  const { t } = useFormatter();
  const tickedCount = useAppSelector(state => selectTickedCount(state, section));
  return (
    <Row style={styles.header}>
      <Icon name={AISLE_ICONS[section.aisle]} color="primary" />
      <AppText variant="button" role="heading" style={layoutStyles.fill}>
        {t(`aisles.${section.aisle}`)}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {t('common.countOfTotal', { done: tickedCount, total: countSectionItems(section) })}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
