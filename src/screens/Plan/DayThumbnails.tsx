import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Deferred } from '../../components/Deferred';
import { MealThumbnail } from '../../components/meals/MealThumbnail';
import { radius } from '../../constants/spacing';
import type { PlanEntry } from '../../domain/planEntry';
import { createStylesHook } from '../../hooks/useTheme';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 32;
const THUMBNAIL_OVERLAP = 10;

/** Up to four overlapping thumbnails, or three and a count, in a box of constant height. */
export function DayThumbnails({ entries }: { entries: PlanEntry[] }): ReactElement {
  const styles = useStyles();
  const shownCount =
    entries.length > MAX_THUMBNAIL_COUNT ? MAX_THUMBNAIL_COUNT - 1 : entries.length;
  return (
    <View style={styles.thumbnails}>
      <Deferred>
        {entries.slice(0, shownCount).map(entry => (
          <View key={entry.id} style={styles.thumbnail}>
            <MealThumbnail meal={entry} size={THUMBNAIL_SIZE} isRound />
          </View>
        ))}
        {shownCount < entries.length && (
          <View style={styles.overflowCount}>
            <AppText variant="tab">{`+${entries.length - shownCount}`}</AppText>
          </View>
        )}
        {entries.length === 0 && <View style={styles.emptyThumbnail} />}
      </Deferred>
    </View>
  );
}

const circle = {
  width: THUMBNAIL_SIZE,
  height: THUMBNAIL_SIZE,
  borderRadius: radius.full,
  borderWidth: 1.5,
};

const useStyles = createStylesHook(colors => ({
  thumbnails: {
    height: MAX_THUMBNAIL_COUNT * (THUMBNAIL_SIZE - THUMBNAIL_OVERLAP) + THUMBNAIL_OVERLAP,
    marginVertical: 3,
  },
  thumbnail: { marginBottom: -THUMBNAIL_OVERLAP },
  overflowCount: {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    backgroundColor: colors.track,
  },
  emptyThumbnail: {
    ...circle,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    opacity: 0.5,
  },
}));
