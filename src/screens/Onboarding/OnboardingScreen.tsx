import { useState } from 'react';
import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { spacing } from '../../constants/spacing';
import { WEIGHT_RULE } from '../../domain/numberInput';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoalsInput } from '../../hooks/useGoalsInput';
import { useNumberInput } from '../../hooks/useNumberInput';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { completeOnboarding } from '../../store/slices/settingsSlice';
import { GoalsStep, LanguageStep, WeightStep } from './OnboardingSteps';

const STEPS = ['language', 'goals', 'weight'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const today = useAppSelector(selectToday);
  const goalsInput = useGoalsInput(useAppSelector(state => state.settings));
  const weightInput = useNumberInput(WEIGHT_RULE);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0, showPreviousStep);

  const submitStep = (): void => {
    if (step === 'language') return setStepIndex(stepIndex + 1);
    const goals = goalsInput.validateInput();
    if (!goals) return;
    if (step === 'goals') return setStepIndex(stepIndex + 1);

    if (weightInput.text.trim() === '') {
      dispatch(completeOnboarding({ goals, startWeight: null }));
      return;
    }
    const kg = weightInput.validateInput();
    if (kg !== null) dispatch(completeOnboarding({ goals, startWeight: { date: today, kg } }));
  };

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} stepCount={STEPS.length}>
        {stepIndex > 0 && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={showPreviousStep} />
        )}
      </StepHeader>
      <ScreenScrollView key={step}>
        {step === 'language' && <LanguageStep />}
        {step === 'goals' && <GoalsStep input={goalsInput} />}
        {step === 'weight' && <WeightStep input={weightInput} />}
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(0, bottom - spacing.sm) }}>
        <ScreenFooter>
          <Button
            label={step === 'weight' ? t('onboarding.finish') : t('common.continue')}
            onPress={submitStep}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
