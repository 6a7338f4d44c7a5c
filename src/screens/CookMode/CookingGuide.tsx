import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { Footnote } from '../../components/Footnote';
import { layoutStyles } from '../../components/layoutStyles';
import { Dialog } from '../../components/overlay/Dialog';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StepHeader } from '../../components/StepHeader';
import { spacing } from '../../constants/spacing';
import type { IngredientAmount, Recipe } from '../../domain/catalogue';
import type { EntryReference } from '../../domain/planEntry';
import { toggleItem } from '../../domain/toggleItem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCookedMark } from '../../hooks/useCookedMark';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { IngredientChecklist } from './IngredientChecklist';
import { StepCard } from './StepCard';
import { TimerCard } from './TimerCard';
import { useCookTimers } from './useCookTimers';

const VIEWS = ['steps', 'ingredients'] as const;

interface CookingGuideProps {
  recipe: Recipe;
  amounts: IngredientAmount[];
  entry: EntryReference | undefined;
}

export function CookingGuide({ recipe, amounts, entry }: CookingGuideProps): ReactElement {
  const { t, getRecipeSteps, formatDuration } = useFormatter();
  const navigation = useAppNavigation();
  const { isCooked, isReadOnly, setCooked } = useCookedMark(recipe.id, entry);
  const { timers, isAnyRunning, startTimer, stopTimer } = useCookTimers();
  const [view, setView] = useState<(typeof VIEWS)[number]>('steps');
  const [stepIndex, setStepIndex] = useState(0);
  const [tickedIds, setTickedIds] = useState<string[]>([]);

  const canMarkCooked = !isCooked && !isReadOnly;
  const stepCount = getRecipeSteps(recipe).length;
  const timerMinutes = recipe.stepTimerMinutes[stepIndex] ?? null;
  const canStartTimer =
    timerMinutes !== null && !timers.some(timer => timer.stepIndex === stepIndex);

  useLeaveConfirmation(isAnyRunning, ({ confirmLeave, cancelLeave }) => (
    <Dialog
      icon="timer-outline"
      tone="warning"
      title={t('cook.leaveTitle')}
      message={t('cook.leaveMessage')}
    >
      <Button label={t('cook.leave')} variant="danger" onPress={confirmLeave} />
      <Button label={t('cook.stay')} onPress={cancelLeave} />
    </Dialog>
  ));

  const finishCooking = (): void => {
    if (canMarkCooked) setCooked(true);
    if (navigation.isFocused()) navigation.goBack();
  };

  const stepButtons = (
    <ButtonRow>
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label={t('cook.previous')}
          icon="chevron-back"
          isIconOnly
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      {stepIndex < stepCount - 1 ? (
        <Button label={t('cook.next')} onPress={() => setStepIndex(stepIndex + 1)} />
      ) : (
        <Button
          label={canMarkCooked ? t('meal.markCooked') : t('common.done')}
          icon="checkmark-circle-outline"
          onPress={finishCooking}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} stepCount={stepCount}>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </StepHeader>
      {timers.length > 0 && (
        <Row wrap gap="xs" style={[layoutStyles.column, styles.timers]}>
          {timers.map(timer => (
            <TimerCard
              key={timer.stepIndex}
              timer={timer}
              onStop={() => stopTimer(timer.stepIndex)}
            />
          ))}
        </Row>
      )}
      <ScreenScrollView key={stepIndex}>
        <SegmentedControl
          choices={VIEWS}
          value={view}
          getChoiceLabel={choice => t(`meal.${choice}`)}
          onChange={setView}
        />
        {view === 'ingredients' ? (
          <IngredientChecklist
            amounts={amounts}
            tickedIds={tickedIds}
            onToggle={id => setTickedIds(toggleItem(tickedIds, id))}
          />
        ) : (
          <StepCard recipe={recipe} stepIndex={stepIndex}>
            {canStartTimer && (
              <Button
                variant="secondary"
                icon="timer-outline"
                label={t('cook.startTimer', { duration: formatDuration(timerMinutes) })}
                onPress={() => startTimer(stepIndex, timerMinutes)}
              />
            )}
          </StepCard>
        )}
        {view === 'steps' && (timerMinutes !== null || timers.length > 0) && (
          <Footnote icon="notifications-outline" message={t('cook.timerNote')} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {view === 'steps' ? (
          stepButtons
        ) : (
          <Button
            label={t('cook.goToStep', { number: stepIndex + 1 })}
            onPress={() => setView('steps')}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ timers: { alignItems: 'stretch', marginBottom: spacing.sm } });
