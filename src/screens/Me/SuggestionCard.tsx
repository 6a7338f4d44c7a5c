import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Row } from '../../components/Flex';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGoalSuggestion } from '../../store/selectors/progressSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { dismissSuggestion } from '../../store/slices/settingsSlice';
import { applyGoalSuggestion } from '../../store/thunks/goalThunks';

export function SuggestionCard(): ReactElement | null {
  const colors = useColors();
  const { t, formatKcal } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const suggestion = useAppSelector(selectGoalSuggestion);
  if (!suggestion) return null;

  const kcal = formatKcal(Math.abs(suggestion.kcalChange));
  const newGoal = formatKcal(suggestion.newKcalGoal);
  const applySuggestion = (): void => {
    dispatch(applyGoalSuggestion());
    showToast({ message: t('suggestion.applied', { kcal: newGoal }), tone: 'success' });
  };

  return (
    <Card style={{ borderColor: colors.accent }}>
      <Row>
        <Icon name="bulb-outline" color="primary" />
        <AppText variant="button" role="heading" style={layoutStyles.fill}>
          {suggestion.kcalChange < 0
            ? t('suggestion.lowerTitle', { kcal })
            : t('suggestion.raiseTitle', { kcal })}
        </AppText>
      </Row>
      <AppText variant="note" color="textMuted">
        {`${t(`suggestion.reasons.${suggestion.reason}`)} ${t('suggestion.newGoal', { kcal: newGoal })}`}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('suggestion.dismiss')}
          onPress={() => dispatch(dismissSuggestion({ today }))}
        />
        <Button label={t('suggestion.apply')} onPress={applySuggestion} />
      </ButtonRow>
    </Card>
  );
}
