import type { ReactElement } from 'react';
import type { NumberInput } from '../hooks/useNumberInput';
import { AppText } from './AppText';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  input: Pick<NumberInput, 'rule' | 'text' | 'setText' | 'error'>;
}

export function NumberField({ input, ...fieldProps }: NumberFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      value={input.text}
      onChangeText={input.setText}
      error={input.error}
      inputMode={input.rule.decimalCount === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      suffix={
        <AppText color="textMuted" maxFontSizeMultiplier={1.5}>
          {input.rule.unit}
        </AppText>
      }
    />
  );
}
