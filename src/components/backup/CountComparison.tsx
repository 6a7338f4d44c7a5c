import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import type { DataCounts } from '../../domain/dataCounts';
import { clampNumber } from '../../domain/rounding';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import { layoutStyles } from '../layoutStyles';
import { ListGroup } from '../ListGroup';

const SECTIONS = ['plan', 'weights', 'cookLog', 'favourites'] as const;
const CELL_WIDTH = 58;

/** The text scale, limited to the largest at which three columns fit the dialog. */
function useTableScale(): number {
  const { width, fontScale } = useLayout();
  return clampNumber(Math.min(fontScale, width / 310), 1, 2);
}

function Cell({ text, isStrong }: { text: string; isStrong?: boolean }): ReactElement {
  const scale = useTableScale();
  return (
    <AppText
      variant={isStrong ? 'label' : 'note'}
      color={isStrong ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={scale}
      style={[styles.cell, { width: CELL_WIDTH * scale }]}
    >
      {text}
    </AppText>
  );
}

interface CountComparisonProps {
  currentCounts: DataCounts;
  backupCounts: DataCounts;
}

/** How much the phone holds now, beside how much the backup holds. */
export function CountComparison({
  currentCounts,
  backupCounts,
}: CountComparisonProps): ReactElement {
  const { t, formatInteger } = useFormatter();
  const scale = useTableScale();
  const renderSection = (section: (typeof SECTIONS)[number]): ReactElement => {
    const name = t(`backup.sections.${section}`);
    const current = formatInteger(currentCounts[section]);
    const backup = formatInteger(backupCounts[section]);
    return (
      <Row
        key={section}
        accessible
        role="group"
        aria-label={`${name}, ${t('backup.currentAndNew', { current, backup })}`}
        style={styles.row}
      >
        <AppText variant="note" maxFontSizeMultiplier={scale} style={layoutStyles.fill}>
          {name}
        </AppText>
        <Cell text={current} />
        <Cell text={backup} isStrong />
      </Row>
    );
  };
  return (
    <ListGroup>
      <Row aria-hidden style={styles.row}>
        <View style={layoutStyles.fill} />
        <Cell text={t('backup.currentColumn')} />
        <Cell text={t('backup.backupColumn')} isStrong />
      </Row>
      {SECTIONS.map(renderSection)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 2, paddingHorizontal: spacing.sm, paddingVertical: 8 },
  cell: { textAlign: 'right' },
});
