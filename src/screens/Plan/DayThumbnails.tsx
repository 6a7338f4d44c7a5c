import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Deferred } from '../../components/Deferred';
import { MealThumbnail } from '../../components/meals/MealThumbnail';
import { radius } from '../../constants/spacing';
import type { PlanEntry } from '../../domain/planEntry';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_OVERLAP = 10;

interface DayThumbnailsProps {
  entries: PlanEntry[];
  /** Reduces the height to that of one thumbnail. */
  isWeekEmpty: boolean;
}

/** Up to four overlapping thumbnails, or three and a count, at the same height on every day. */
export function DayThumbnails({ entries, isWeekEmpty }: DayThumbnailsProps): ReactElement {
  const styles = useStyles();
  const size = useLayout().isWide ? 52 : 32;
  const rowCount = isWeekEmpty ? 1 : MAX_THUMBNAIL_COUNT;
  const height = rowCount * (size - THUMBNAIL_OVERLAP) + THUMBNAIL_OVERLAP;
  const circle = [styles.circle, { width: size, height: size }];
  const shownCount =
    entries.length > MAX_THUMBNAIL_COUNT ? MAX_THUMBNAIL_COUNT - 1 : entries.length;
  return (
    <View style={[styles.thumbnails, { height }]}>
      {entries.length === 0 ? (
        <View style={[circle, styles.emptyThumbnail]} />
      ) : (
        <Deferred>
          {entries.slice(0, shownCount).map(entry => (
            <View key={entry.id} style={styles.thumbnail}>
              <MealThumbnail meal={entry} size={size} isRound />
            </View>
          ))}
          {shownCount < entries.length && (
            <View style={[circle, styles.overflowCount]}>
              <AppText variant="tab">{`+${entries.length - shownCount}`}</AppText>
            </View>
          )}
        </Deferred>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  thumbnails: { marginVertical: 3 },
  thumbnail: { marginBottom: -THUMBNAIL_OVERLAP },
  circle: { borderRadius: radius.full, borderWidth: 1.5 },
  overflowCount: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    backgroundColor: colors.track,
  },
  emptyThumbnail: { borderStyle: 'dashed', borderColor: colors.controlBorder, opacity: 0.5 },
}));
