import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { layoutStyles } from '../../components/layoutStyles';
import { NumberField } from '../../components/NumberField';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Flex';
import { WEIGHT_RULE } from '../../domain/numberInput';
import { roundNumber } from '../../domain/rounding';
import type { WeightTrend } from '../../domain/weightTrend';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNumberInput } from '../../hooks/useNumberInput';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectChartWeights,
  selectWeightOnDate,
  selectWeightTrend,
} from '../../store/selectors/progressSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { saveWeight } from '../../store/slices/weightsSlice';
import { WeightChart } from './WeightChart';

function TrendPill({ trend }: { trend: WeightTrend | null }): ReactElement {
  const { t, formatWeightChange } = useFormatter();
  if (!trend) return <Pill text={t('weight.logMore')} color="textMuted" background="track" />;
  const change = roundNumber(trend.kgPerWeek, 2);
  const changeIcon = change < 0 ? 'trending-down' : 'trending-up';
  return (
    <Pill
      icon={change === 0 ? 'remove' : changeIcon}
      text={t('weight.trend', { change: formatWeightChange(change) })}
    />
  );
}

function TodayWeightField(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isLargeText } = useLayout();
  const today = useAppSelector(selectToday);
  const previousEntry = useAppSelector(state => selectWeightOnDate(state, today));
  const input = useNumberInput(WEIGHT_RULE);

  const submitWeight = (): void => {
    const kg = input.validateInput();
    if (kg === null) return;
    dispatch(saveWeight({ date: today, kg }));
    input.setText('');
    Keyboard.dismiss();
    showToast({
      message: t('weight.saved'),
      tone: 'success',
      onUndo: previousEntry && (() => dispatch(saveWeight(previousEntry))),
    });
  };
  const saveButton = <Button label={t('common.save')} onPress={submitWeight} />;

  return (
    <>
      <NumberField
        label={t('weight.todayLabel')}
        input={input}
        onSubmitEditing={submitWeight}
        action={!isLargeText && saveButton}
      />
      {isLargeText && saveButton}
    </>
  );
}

export function WeightCard(): ReactElement {
  const { t, formatBodyWeight, formatDayMonth } = useFormatter();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(selectChartWeights);
  const trend = useAppSelector(selectWeightTrend);
  const first = entries[0];
  const latest = entries.at(-1);

  return (
    <Card>
      <Row wrap spread>
        <Column style={layoutStyles.shrink}>
          <AppText
            variant={latest ? 'caption' : 'subheading'}
            color={latest ? 'textMuted' : 'text'}
            role="heading"
          >
            {latest && latest.date !== today
              ? `${t('weight.title')} · ${formatDayMonth(latest.date)}`
              : t('weight.title')}
          </AppText>
          {latest && <AppText variant="heading">{formatBodyWeight(latest.kg)}</AppText>}
        </Column>
        <TrendPill trend={trend} />
      </Row>
      {first && latest ? (
        <WeightChart
          entries={entries}
          trend={trend}
          today={today}
          label={t('weight.chartLabel', {
            first: formatBodyWeight(first.kg),
            last: formatBodyWeight(latest.kg),
          })}
        />
      ) : (
        <Footnote icon="analytics-outline" message={t('weight.chartEmpty')} />
      )}
      <TodayWeightField />
      <TextButton
        icon="list-outline"
        label={t('weight.history')}
        onPress={() => navigation.navigate('WeightHistory')}
      />
    </Card>
  );
}
