import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { LabelledSwitch } from '../../components/LabelledSwitch';
import { Sheet } from '../../components/overlay/Sheet';
import { MEALS_PER_DAY_CHOICES, WEEKDAY_MINUTES_CHOICES } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePlannerOptions } from '../../store/slices/settingsSlice';

export function PlannerOptionsSheet(): ReactElement {
  const { t, formatDuration, formatInteger } = useFormatter();
  const dispatch = useAppDispatch();
  const { closeOverlay } = useOverlay();
  const options = useAppSelector(state => state.settings.plannerOptions);
  return (
    <Sheet
      title={t('fill.options')}
      footer={<Button label={t('common.done')} onPress={closeOverlay} />}
    >
      <ChoiceChips
        label={t('fill.mealsPerDay')}
        choices={[null, ...MEALS_PER_DAY_CHOICES]}
        value={options.mealsPerDay}
        getChoiceLabel={count => (count === null ? t('fill.automatic') : formatInteger(count))}
        onChange={mealsPerDay => dispatch(updatePlannerOptions({ mealsPerDay }))}
      />
      <ChoiceChips
        label={t('fill.weekdayTime')}
        choices={[null, ...WEEKDAY_MINUTES_CHOICES]}
        value={options.maxWeekdayMinutes}
        getChoiceLabel={minutes => (minutes === null ? t('fill.noLimit') : formatDuration(minutes))}
        onChange={maxWeekdayMinutes => dispatch(updatePlannerOptions({ maxWeekdayMinutes }))}
      />
      <LabelledSwitch
        label={t('fill.cookOnce')}
        hint={t('fill.cookOnceHint')}
        isOn={options.cookOnceEatTwice}
        onToggle={() =>
          dispatch(updatePlannerOptions({ cookOnceEatTwice: !options.cookOnceEatTwice }))
        }
      />
    </Sheet>
  );
}
