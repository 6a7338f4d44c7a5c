import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Footnote';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Flex';
import { TabHeader } from '../../components/TabHeader';
import { MIN_TOUCH_SIZE, radius } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectStreak } from '../../store/selectors/progressSelectors';
import { DataSection } from './DataSection';
import { GoalsCard } from './GoalsCard';
import { SettingsSection } from './SettingsSection';
import { SubscriptionSection } from './SubscriptionSection';
import { SuggestionCard } from './SuggestionCard';
import { useSubscriptionStatus } from './useSubscriptionStatus';
import { WeightCard } from './WeightCard';

const DOCUMENTS = [
  { documentId: 'terms', icon: 'document-text-outline' },
  { documentId: 'privacy', icon: 'shield-checkmark-outline' },
  { documentId: 'credits', icon: 'library-outline' },
] as const;

function StreakBadge(): ReactElement {
  const cardStyles = useCardStyles();
  const { t } = useFormatter();
  const streak = useAppSelector(selectStreak);
  return (
    <Row gap="xs" accessible style={[cardStyles.surface, styles.streak]}>
      {streak > 0 ? (
        <Icon name="flame" color="streak" />
      ) : (
        <Icon name="flame-outline" color="textMuted" />
      )}
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {t('me.streak', { count: streak })}
      </AppText>
    </Row>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const status = useSubscriptionStatus();
  return (
    <Screen>
      <TabHeader title={t('tabs.me')} caption={status}>
        <StreakBadge />
      </TabHeader>
      <ScreenScrollView>
        <GoalsCard />
        <SuggestionCard />
        <WeightCard />
        <Deferred>
          <SettingsSection />
          <SubscriptionSection />
          <DataSection />
          <Section title={t('me.about')}>
            <ListGroup>
              {DOCUMENTS.map(({ documentId, icon }) => (
                <ListRow
                  key={documentId}
                  icon={icon}
                  label={t(`documents.${documentId}.title`)}
                  onPress={() => navigation.navigate('Document', { documentId })}
                />
              ))}
            </ListGroup>
            <Footnote message={t('common.disclaimer')} />
          </Section>
        </Deferred>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  streak: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: radius.button },
});
