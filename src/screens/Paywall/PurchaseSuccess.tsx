import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CenteredScrollView } from '../../components/CenteredScrollView';
import { EmptyState } from '../../components/EmptyState';
import { PhotoStrip } from '../../components/meals/PhotoStrip';
import { Screen, ScreenFooter } from '../../components/Screen';
import { radius, spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';

export function PurchaseSuccess({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <CenteredScrollView>
        <PhotoStrip style={styles.photos} />
        <EmptyState
          icon="checkmark-circle"
          title={t('paywall.successTitle')}
          message={t('paywall.successMessage')}
          isCompact
        />
      </CenteredScrollView>
      <ScreenFooter>
        <Button label={t('common.continue')} onPress={onContinue} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { width: '100%', aspectRatio: 1.8, marginBottom: spacing.lg, borderRadius: radius.sheet },
});
