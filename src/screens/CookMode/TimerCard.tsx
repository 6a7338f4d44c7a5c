import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { Column } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import type { CookTimer } from './useCookTimers';

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

interface TimerCardProps {
  timer: CookTimer;
  onStop: () => void;
}

/** Two of them fit side by side in a wrapping row. */
export function TimerCard({ timer, onStop }: TimerCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { isNarrow, isLargeText } = useLayout();
  const stepNumber = timer.stepIndex + 1;
  const hasEnded = timer.remainingSeconds === 0;
  const color = hasEnded ? 'onAlarm' : 'onSummary';
  return (
    <SummaryCard style={[styles.card, hasEnded && styles.ended]}>
      {!isNarrow && !isLargeText && (
        <Icon name={hasEnded ? 'alarm' : 'timer-outline'} size={22} color={color} />
      )}
      <Column fill>
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {t('cook.step', { number: stepNumber })}
        </AppText>
        {hasEnded ? (
          <AppText variant="bodyStrong" color={color} role="alert" maxFontSizeMultiplier={1.1}>
            {t('cook.timerDone')}
          </AppText>
        ) : (
          <AppText
            variant="heading"
            color={color}
            role="timer"
            maxFontSizeMultiplier={1.1}
            style={styles.countdown}
          >
            {formatCountdown(timer.remainingSeconds)}
          </AppText>
        )}
      </Column>
      <IconButton
        icon="close"
        variant="plain"
        color={color}
        label={t('cook.stopTimer', { number: stepNumber })}
        onPress={onStop}
      />
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: 12,
    paddingRight: 0,
  },
  ended: { backgroundColor: colors.alarmSurface },
  countdown: { fontVariant: ['tabular-nums'] },
}));
