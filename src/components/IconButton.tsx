import type { ReactElement } from 'react';
import type { ColorRole } from '../constants/colors';
import { MIN_TOUCH_SIZE, radius, shadows } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'outlined' | 'onPhoto' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorRole;
  isDisabled?: boolean;
  /** Makes the button a toggle in this state. */
  isChecked?: boolean;
}

const ICON_COLORS = { outlined: 'text', onPhoto: 'onPhotoControl', plain: 'textMuted' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={21} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onPhoto: {
    borderRadius: radius.full,
    backgroundColor: colors.photoControl,
    boxShadow: shadows.floating,
  },
  plain: {},
  disabled: { opacity: 0.4 },
}));
