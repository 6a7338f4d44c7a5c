import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

const SELECTIONS = {
  selected: { icon: 'checkmark', color: 'onPrimary', styleName: 'selected' },
  excluded: { icon: 'ban', color: 'danger', styleName: 'excluded' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** Marks a selected chip as excluded, where a green tick would read as allowed. */
  isExclusion?: boolean;
  icon?: IconName;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected,
  isExclusion,
  icon,
  spokenLabel,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const selection = isExclusion ? SELECTIONS.excluded : SELECTIONS.selected;
  const color = isSelected ? selection.color : 'text';
  const visibleIcon = isSelected && role === 'checkbox' ? selection.icon : icon;
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles[selection.styleName], style]}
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
  excluded: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  label: { flexShrink: 1 },
}));
