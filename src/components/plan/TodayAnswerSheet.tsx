import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { buildDayAnswer } from '../../i18n/buildDayAnswer';
import { useAppSelector } from '../../store/hooks';
import { selectTodayEntries } from '../../store/selectors/planSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Footnote } from '../Footnote';
import { ListGroup } from '../ListGroup';
import { listRowStyles } from '../ListRow';
import { MealSummary } from '../meals/MealSummary';
import { Sheet } from '../overlay/Sheet';

/** Lists today's meals, and speaks the answer to "What am I eating today?" while it is open. */
export function TodayAnswerSheet(): ReactElement {
  const formatter = useFormatter();
  const { t, language, formatLongDate } = formatter;
  const { speaker } = useServices();
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(selectTodayEntries);
  const answer = buildDayAnswer(entries, formatter);
  const [repeatCount, setRepeatCount] = useState(0);
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);

  useEffect(() => {
    speaker.speak(answer, language).then(
      () => setHasSpeechFailed(false),
      () => setHasSpeechFailed(true),
    );
    return () => speaker.stop();
  }, [answer, language, repeatCount, speaker]);

  return (
    <Sheet
      title={t('voice.question')}
      caption={formatLongDate(today)}
      footer={
        <Button
          label={hasSpeechFailed ? t('common.retry') : t('voice.speakAgain')}
          icon="volume-high-outline"
          variant="secondary"
          onPress={() => setRepeatCount(repeatCount + 1)}
        />
      }
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="restaurant-outline"
          title={answer}
          message={t('voice.nothingPlannedHint')}
          isCompact
        />
      ) : (
        <ListGroup>
          {entries.map(entry => (
            <View key={entry.id} accessible style={listRowStyles.row}>
              <MealSummary meal={entry} caption={t(`slots.${entry.slot}`)} />
            </View>
          ))}
        </ListGroup>
      )}
      {hasSpeechFailed && <Footnote icon="volume-mute-outline" message={t('voice.unavailable')} />}
    </Sheet>
  );
}
