import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { PlanEntry } from '../domain/planEntry';
import { buildDayAnswer } from '../i18n/buildDayAnswer';
import { getFormatter } from '../i18n/getFormatter';
import type { Formatter } from '../i18n/getFormatter';
import type { VoiceAssistant } from '../services/types';
import { selectUpcomingEntries } from './selectors/planSelectors';
import { selectLanguage } from './selectors/sessionSelectors';
import type { RootState } from './types';

/** Each entry is a cache key, so that an edit translates only its own day again. */
const getDayAnswer = weakMapMemoize((formatter: Formatter, ...dayEntries: PlanEntry[]) =>
  buildDayAnswer(dayEntries, formatter),
);

export function haveVoiceAnswersChanged(state: RootState, previousState: RootState): boolean {
  return (
    selectLanguage(state) !== selectLanguage(previousState) ||
    !shallowEqual(selectUpcomingEntries(previousState), selectUpcomingEntries(state))
  );
}

/** Passes the answer for each upcoming day to the assistant, which reads them without the app. */
export function saveVoiceAnswers(state: RootState, voiceAssistant: VoiceAssistant): void {
  const formatter = getFormatter(selectLanguage(state));
  const entries = selectUpcomingEntries(state);
  const dates = Array.from(new Set(entries.map(entry => entry.date)));
  const answers = dates.map(
    date =>
      [date, getDayAnswer(formatter, ...entries.filter(entry => entry.date === date))] as const,
  );
  voiceAssistant.saveAnswers(Object.fromEntries(answers), getDayAnswer(formatter));
}
