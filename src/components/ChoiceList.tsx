import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './ChoiceChips';
import { ListGroup } from './ListGroup';
import { TickRow } from './TickRow';

/** A single choice, one option per row. `label` is spoken only. */
export function ChoiceList<Value>({
  label,
  choices,
  value,
  getChoiceLabel,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {choices.map(choice => (
          <TickRow
            key={String(choice)}
            role="radio"
            label={getChoiceLabel(choice)}
            isTicked={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
