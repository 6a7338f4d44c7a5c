import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CenteredScrollView } from '../../components/CenteredScrollView';
import { Column } from '../../components/Flex';
import { IconTile } from '../../components/IconTile';
import { PhotoStrip } from '../../components/meals/PhotoStrip';
import { ProBenefits } from '../../components/ProBenefits';
import { Screen, ScreenFooter } from '../../components/Screen';
import { radius } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';

export function PurchaseSuccess({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useFormatter();
  const { hasRoomForDecoration } = useLayout();
  return (
    <Screen>
      <CenteredScrollView>
        <Column gap="md">
          {hasRoomForDecoration && <PhotoStrip style={styles.photos} />}
          <Column gap="xs" style={styles.texts}>
            <IconTile name="checkmark-circle" size={56} />
            <AppText variant="title" role="heading" isCentered>
              {t('paywall.successTitle')}
            </AppText>
            <AppText color="textMuted" maxFontSizeMultiplier={1.6} isCentered>
              {t('paywall.successMessage')}
            </AppText>
          </Column>
          <Card>
            <ProBenefits />
          </Card>
        </Column>
      </CenteredScrollView>
      <ScreenFooter>
        <Button label={t('common.continue')} onPress={onContinue} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { width: '100%', aspectRatio: 2.2, borderRadius: radius.sheet },
  texts: { alignItems: 'center' },
});
