import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { buildDayAnswer } from '../../i18n/buildDayAnswer';
import { useAppSelector } from '../../store/hooks';
import { selectTodayEntries } from '../../store/selectors/planSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { Sheet } from '../overlay/Sheet';

/** Shows the answer to "What am I eating today?", and speaks it for as long as it is open. */
export function TodayAnswerSheet(): ReactElement {
  const formatter = useFormatter();
  const { t, language, formatLongDate } = formatter;
  const { speaker } = useServices();
  const today = useAppSelector(selectToday);
  const answer = buildDayAnswer(useAppSelector(selectTodayEntries), formatter);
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
          label={t('voice.speakAgain')}
          icon="volume-high-outline"
          variant="secondary"
          onPress={() => setRepeatCount(repeatCount + 1)}
        />
      }
    >
      <Card>
        {answer.split('\n').map(line => (
          <AppText key={line}>{line}</AppText>
        ))}
      </Card>
      {hasSpeechFailed && <Footnote icon="volume-mute-outline" message={t('voice.unavailable')} />}
    </Sheet>
  );
}
