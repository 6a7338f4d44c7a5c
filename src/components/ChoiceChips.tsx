import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Column, Row } from './Flex';

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Value[];
  value: Value;
  getChoiceLabel: (choice: Value) => string;
  onChange: (value: Value) => void;
}

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** Lays the chips out in two equal columns, so that four choices leave none alone in a row. */
  isGrid?: boolean;
}

/** A labelled single choice among a few short options. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  getChoiceLabel,
  onChange,
  isGrid,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {choices.map(choice => (
          <Chip
            key={String(choice)}
            role="radio"
            label={getChoiceLabel(choice)}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
            style={isGrid && styles.gridChip}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ gridChip: { flexGrow: 1, minWidth: '45%' } });
