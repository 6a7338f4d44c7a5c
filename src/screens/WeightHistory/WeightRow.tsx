import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { listRowStyles } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { parseDateKey } from '../../domain/dates';
import type { WeightEntry } from '../../domain/userData';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { WeightSheet } from './WeightSheet';

interface WeightRowProps {
  entry: WeightEntry;
  /** The entry of the latest earlier date. */
  previousEntry: WeightEntry | undefined;
}

export function WeightRow({ entry, previousEntry }: WeightRowProps): ReactElement {
  const { formatBodyWeight, formatShortWeekday, formatWeightChange } = useFormatter();
  const { isLargeText, maxNameScale } = useLayout();
  const { openOverlay } = useOverlay();
  const day = `${formatShortWeekday(entry.date)} ${parseDateKey(entry.date).getDate()}`;
  const change = previousEntry && formatWeightChange(entry.kg - previousEntry.kg);
  const weight = formatBodyWeight(entry.kg);
  return (
    <Touchable
      label={[day, change, weight].filter(Boolean).join(', ')}
      onPress={() => openOverlay(<WeightSheet entry={entry} />)}
      style={listRowStyles.row}
    >
      <Row fill spread style={isLargeText && [listRowStyles.texts, listRowStyles.stackedTexts]}>
        <AppText maxFontSizeMultiplier={maxNameScale}>{day}</AppText>
        {change !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={maxNameScale}>
            {change}
          </AppText>
        )}
      </Row>
      <Row gap="xs">
        <AppText variant="bodyStrong" maxFontSizeMultiplier={maxNameScale} style={styles.weight}>
          {weight}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ weight: { minWidth: 68, textAlign: 'right' } });
