import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';

const TICK_INTERVAL_MS = 250;
const REMINDER_INTERVAL_MS = 20_000;

export interface CookTimer {
  stepIndex: number;
  /** A clock time, so that the timer stays right while the app is in the background. */
  endsAtMs: number;
  /** 0 once the timer has rung. */
  remainingSeconds: number;
}

export interface CookTimers {
  timers: CookTimer[];
  isAnyRunning: boolean;
  startTimer: (stepIndex: number, minutes: number) => void;
  stopTimer: (stepIndex: number) => void;
}

export function useCookTimers(): CookTimers {
  const { t, language } = useFormatter();
  const { clock, device, speaker } = useServices();
  const [timers, setTimers] = useState<CookTimer[]>([]);
  const isAnyRunning = timers.some(timer => timer.remainingSeconds > 0);
  const endedTimers = timers.filter(timer => timer.remainingSeconds === 0);
  const hasEndedTimer = endedTimers.length > 0;

  const ringTimers = (ringingTimers: CookTimer[]): void => {
    device.vibrate();
    const message = ringingTimers
      .map(timer => t('cook.timerDoneSpoken', { number: timer.stepIndex + 1 }))
      .join(' ');
    // Without speech, the vibration and the timer's card still tell the user.
    speaker.speak(message, language).catch(() => undefined);
  };

  const updateTimers = useEffectEvent(() => {
    const nowMs = clock.getNow().getTime();
    const getRemainingSeconds = (timer: CookTimer): number =>
      Math.max(0, Math.ceil((timer.endsAtMs - nowMs) / 1000));
    const changedTimers = timers.filter(
      timer => getRemainingSeconds(timer) !== timer.remainingSeconds,
    );
    if (changedTimers.length === 0) return;

    setTimers(current =>
      current.map(timer => ({ ...timer, remainingSeconds: getRemainingSeconds(timer) })),
    );
    const justEndedTimers = changedTimers.filter(timer => getRemainingSeconds(timer) === 0);
    if (justEndedTimers.length > 0) ringTimers(justEndedTimers);
  });

  useEffect(() => {
    if (!isAnyRunning) return;
    const interval = setInterval(() => updateTimers(), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isAnyRunning]);

  const ringEndedTimers = useEffectEvent(() => ringTimers(endedTimers));
  useEffect(() => {
    if (!hasEndedTimer) return;
    const interval = setInterval(() => ringEndedTimers(), REMINDER_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasEndedTimer]);

  const omitTimer = (current: CookTimer[], stepIndex: number): CookTimer[] =>
    current.filter(timer => timer.stepIndex !== stepIndex);

  return {
    timers,
    isAnyRunning,
    startTimer: (stepIndex, minutes) => {
      const endsAtMs = clock.getNow().getTime() + minutes * millisecondsInMinute;
      setTimers(current => [
        ...omitTimer(current, stepIndex),
        { stepIndex, endsAtMs, remainingSeconds: minutes * 60 },
      ]);
    },
    stopTimer: stepIndex => setTimers(current => omitTimer(current, stepIndex)),
  };
}
