import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected,
  icon,
  spokenLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const visibleIcon = isSelected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
