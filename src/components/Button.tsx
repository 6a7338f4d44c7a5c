import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorRole } from '../constants/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/spacing';
import { typography } from '../constants/typography';
import { useLayout } from '../hooks/useLayout';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Row } from './Flex';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primarySurface', content: 'primary' },
  danger: { background: 'dangerSurface', content: 'danger' },
} as const;

// A button grows only inside a `ButtonRow`. In a column it would grow in height.
const IsInRowContext = createContext(false);

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Left out on a narrow screen, so that two buttons still fit side by side. */
  icon?: IconName;
  /** Shows `icon` alone, with `label` as the spoken name, to leave a row to its main button. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon, and disables the button. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconOnly,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { isNarrow } = useLayout();
  const isInRow = useContext(IsInRowContext);
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isInRow && !isIconOnly && styles.inRow,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && isIconOnly && <Icon name={icon} size={28} color={content} />}
      {icon && !isIconOnly && !isLoading && !isNarrow && <Icon name={icon} color={content} />}
      {!isIconOnly && (
        <AppText variant="button" color={content} isCentered style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

interface TextButtonProps extends Omit<ButtonProps, 'variant' | 'isIconOnly'> {
  color?: ColorRole;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isDisabled,
  isLoading,
}: TextButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.textButton, isDisabled && styles.disabled]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={typography.button.maxScale}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </Row>
  );
}

const base = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.xs,
  maxWidth: '100%',
} as const;

const styles = StyleSheet.create({
  button: {
    ...base,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  textButton: { ...base, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  inRow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  row: { alignItems: 'stretch' },
});
