import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useBackupImport } from '../../components/backup/useBackupImport';
import { BenefitList } from '../../components/BenefitList';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { GoalsForm } from '../../components/GoalsForm';
import { LanguageList } from '../../components/LanguageList';
import { PhotoStrip } from '../../components/meals/PhotoStrip';
import { Footnote } from '../../components/Footnote';
import { NumberField } from '../../components/NumberField';
import { Column } from '../../components/Flex';
import { radius, spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import type { GoalsInput } from '../../hooks/useGoalsInput';
import { useLayout } from '../../hooks/useLayout';
import type { NumberInput } from '../../hooks/useNumberInput';

function StepIntroduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.introduction}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" maxFontSizeMultiplier={1.6}>
        {message}
      </AppText>
    </Column>
  );
}

export function LanguageStep(): ReactElement {
  const { t } = useFormatter();
  const { hasRoomForDecoration } = useLayout();
  const { isReading, startImport } = useBackupImport();
  return (
    <>
      {hasRoomForDecoration && <PhotoStrip style={styles.photos} />}
      <StepIntroduction
        title={t('onboarding.welcomeTitle')}
        message={t('onboarding.welcomeMessage')}
      />
      <LanguageList />
      <TextButton
        label={t('onboarding.restoreBackup')}
        icon="download-outline"
        isLoading={isReading}
        onPress={startImport}
      />
    </>
  );
}

export function GoalsStep({ input }: { input: GoalsInput }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <StepIntroduction title={t('onboarding.goalsTitle')} message={t('onboarding.goalsMessage')} />
      <GoalsForm input={input} />
      <Footnote message={t('common.disclaimer')} />
    </>
  );
}

export function WeightStep({ input }: { input: NumberInput }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <StepIntroduction
        title={t('onboarding.weightTitle')}
        message={t('onboarding.weightMessage')}
      />
      <NumberField label={t('onboarding.weightLabel')} input={input} />
      <Card>
        <BenefitList
          benefits={[
            { icon: 'sunny-outline', text: t('onboarding.weightTipMorning') },
            { icon: 'analytics-outline', text: t('onboarding.weightTipTrend') },
            { icon: 'bulb-outline', text: t('onboarding.weightTipGoal') },
          ]}
        />
      </Card>
      <Footnote message={t('common.disclaimer')} />
    </>
  );
}

const styles = StyleSheet.create({
  photos: { aspectRatio: 2.2, borderRadius: radius.card },
  introduction: { marginVertical: spacing.xs },
});
