import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Flex';
import { spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import type { CookTimer } from './useCookTimers';

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function TimerRow({
  timer,
  onStop,
}: {
  timer: CookTimer;
  onStop: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const number = timer.stepIndex + 1;
  const hasEnded = timer.remainingSeconds === 0;
  const color = hasEnded ? 'onSummaryAccent' : 'onSummary';
  return (
    <SummaryCard style={styles.row}>
      <Icon name={hasEnded ? 'alarm' : 'timer-outline'} size={22} color={color} />
      <Row fill wrap spread style={styles.texts}>
        <AppText color="onSummaryMuted">{t('cook.step', { number })}</AppText>
        <AppText
          variant="heading"
          color={color}
          role={hasEnded ? 'alert' : 'timer'}
          style={styles.countdown}
        >
          {hasEnded ? t('cook.timerDone') : formatCountdown(timer.remainingSeconds)}
        </AppText>
      </Row>
      <IconButton
        icon="close"
        variant="plain"
        color="onSummaryMuted"
        label={t('cook.stopTimer', { number })}
        onPress={onStop}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs, paddingRight: 4 },
  texts: { rowGap: 0 },
  countdown: { fontVariant: ['tabular-nums'] },
});
