import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import type { DataCounts } from '../../domain/dataCounts';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import { layoutStyles } from '../layoutStyles';
import { ListGroup } from '../ListGroup';

const SECTIONS = ['plan', 'weights', 'cookLog', 'favourites'] as const;
// Three columns fit a 320 pt dialog up to this text size.
const MAX_TEXT_SCALE = 1.15;

function Cell({ text, isStrong }: { text: string; isStrong?: boolean }): ReactElement {
  return (
    <AppText
      variant={isStrong ? 'label' : 'note'}
      color={isStrong ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.cell}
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
        <AppText variant="note" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={layoutStyles.fill}>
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
  cell: { width: 58, textAlign: 'right' },
});
