import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { radius, spacing } from '../constants/spacing';
import { fonts } from '../constants/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormatter } from '../hooks/useFormatter';
import { createStylesHook, useColors, useIsDark } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Flex';

interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export interface TextFieldProps extends BareInputProps {
  label: string;
  /** Keeps `label` as the spoken name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Inside the frame, before the text. */
  prefix?: ReactNode;
  /** Inside the frame, after the text. */
  suffix?: ReactNode;
  /** Beside the frame. */
  action?: ReactNode;
}

/** A `TextInput` in the app's font and colours, without a frame. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const { t } = useFormatter();
  const { inputMode, returnKeyType } = inputProps;
  const isNumeric = inputMode === 'numeric' || inputMode === 'decimal';
  const returnLabel = returnKeyType === 'next' ? t('common.continue') : t('common.done');
  return (
    <TextInput
      returnKeyType="done"
      // The button over an iOS number pad is otherwise in English.
      inputAccessoryViewButtonLabel={isNumeric ? returnLabel : undefined}
      maxFontSizeMultiplier={1.5}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="note" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

export function TextField({
  label,
  isLabelHidden,
  error,
  prefix,
  suffix,
  action,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText variant="label" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <Row>
        <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
          {prefix}
          <BareInput
            {...inputProps}
            aria-label={label}
            style={layoutStyles.fill}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {suffix}
        </View>
        {action && <View>{action}</View>}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
