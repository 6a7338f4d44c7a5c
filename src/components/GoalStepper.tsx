import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../constants/typography';
import { parseNumberInput } from '../domain/numberInput';
import { clampNumber } from '../domain/rounding';
import { useFormatter } from '../hooks/useFormatter';
import type { NumberInput } from '../hooks/useNumberInput';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Row } from './Flex';
import { BareInput, FieldError } from './TextField';

interface GoalStepperProps {
  label: string;
  input: NumberInput;
  step: number;
}

/** A large number that can be typed, or stepped with the buttons beside it. */
export function GoalStepper({ label, input, step }: GoalStepperProps): ReactElement {
  const { t, formatInteger, formatInputValue } = useFormatter();
  const { min, max, unit } = input.rule;
  // A typed number outside the range steps to the nearest limit.
  const value = parseNumberInput(input.text, { ...input.rule, min: 0, max: Infinity }) ?? min;
  const changeValue = (change: number): void =>
    input.setText(formatInputValue(clampNumber(value + change, min, max)));

  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textMuted" isCentered aria-hidden>
        {`${label} (${unit})`}
      </AppText>
      <Row>
        <IconButton
          icon="remove"
          label={t('goals.decrease', { name: label })}
          onPress={() => changeValue(-step)}
        />
        <BareInput
          aria-label={label}
          value={input.text}
          onChangeText={input.setText}
          onBlur={input.validateInput}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={t('goals.increase', { name: label })}
          onPress={() => changeValue(step)}
        />
      </Row>
      <ProgressBar fraction={(value - min) / (max - min)} />
      <Row spread aria-hidden>
        {[min, max].map(limit => (
          <AppText key={limit} variant="caption" color="textMuted">
            {formatInteger(limit)}
          </AppText>
        ))}
      </Row>
      {input.error !== null && <FieldError message={input.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  input: { flex: 1, textAlign: 'center', fontFamily: fonts.bold, fontSize: 32 },
});
