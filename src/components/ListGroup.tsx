import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a group's card. A virtualised list uses it directly. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** A card of rows with dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
