import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { BenefitList } from '../BenefitList';
import type { Benefit } from '../BenefitList';
import { Button } from '../Button';
import { Card } from '../Card';
import { PhotoStrip } from '../meals/PhotoStrip';
import { Screen, ScreenScrollView } from '../Screen';
import { Column } from '../Flex';
import { TabHeader } from '../TabHeader';

interface ProOfferProps {
  tabTitle: string;
  headline: string;
  benefits: Benefit[];
}

/** What a Pro tab shows to a free user who has no plan data. */
export function ProOffer({ tabTitle, headline, benefits }: ProOfferProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { hasRoomForDecoration, isLargeText } = useLayout();
  const unlockButton = (
    <Button
      label={t('pro.unlock')}
      icon="lock-open-outline"
      onPress={() => navigation.navigate('Paywall')}
    />
  );
  return (
    <Screen>
      <TabHeader title={tabTitle} caption={t('pro.name')} />
      <ScreenScrollView>
        <Card style={styles.card}>
          <PhotoStrip style={[styles.photos, { aspectRatio: hasRoomForDecoration ? 1.6 : 4 }]} />
          <Column gap="md" style={styles.texts}>
            <AppText variant="heading" role="heading">
              {headline}
            </AppText>
            {isLargeText && unlockButton}
            <BenefitList benefits={benefits} />
            {!isLargeText && unlockButton}
          </Column>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  photos: {
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  texts: { padding: spacing.md },
});
