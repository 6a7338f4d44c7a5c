import type { ReactElement } from 'react';
import { SLOTS } from '../../domain/planEntry';
import type { Slot } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { ChoiceChips } from '../ChoiceChips';

export function SlotChips({
  slot,
  onChange,
}: {
  slot: Slot;
  onChange: (slot: Slot) => void;
}): ReactElement {
  const { t } = useFormatter();
  return (
    <ChoiceChips
      label={t('plan.slot')}
      choices={SLOTS}
      value={slot}
      getChoiceLabel={choice => t(`slots.${choice}`)}
      onChange={onChange}
      isGrid
    />
  );
}
