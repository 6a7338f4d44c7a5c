import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { listRowStyles } from '../../components/ListRow';
import { RoundTick } from '../../components/RoundTick';
import { Column, Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';

interface GroceryRowLayoutProps {
  name: string;
  spokenLabel: string;
  isTicked: boolean;
  isEditable: boolean;
  /** A warning under the name. A row with one is not struck through. */
  note?: string;
  /** Shown opposite the name. */
  children?: ReactNode;
  onToggle: () => void;
  onOpenOptions: () => void;
}

/** True when a row shows its amounts under the name. */
export function useIsRowStacked(): boolean {
  const { isLargeText, isNarrow } = useLayout();
  return isLargeText || isNarrow;
}

export function GroceryRowLayout({
  name,
  spokenLabel,
  isTicked,
  isEditable,
  note,
  children,
  onToggle,
  onOpenOptions,
}: GroceryRowLayoutProps): ReactElement {
  const { t } = useFormatter();
  const { maxNameScale } = useLayout();
  const isStacked = useIsRowStacked();
  const isComplete = isTicked && note === undefined;
  const optionsButton = isEditable && (
    <IconButton
      icon="ellipsis-vertical"
      variant="plain"
      label={t('common.optionsFor', { name })}
      onPress={onOpenOptions}
    />
  );
  return (
    <View style={styles.container}>
      <Touchable
        role="checkbox"
        label={spokenLabel}
        aria-checked={isTicked}
        disabled={!isEditable}
        onPress={onToggle}
        style={[listRowStyles.row, styles.row, isEditable && styles.besideButton]}
      >
        <View style={!isEditable && styles.readOnly}>
          <RoundTick isTicked={isTicked} isPartial={note !== undefined} />
        </View>
        <Row fill style={isStacked && styles.stacked}>
          <Column fill={!isStacked}>
            <AppText
              color={isComplete ? 'textMuted' : 'text'}
              maxFontSizeMultiplier={maxNameScale}
              style={isComplete && styles.complete}
            >
              {name}
            </AppText>
            {note !== undefined && (
              <AppText variant="captionStrong" color="warning" maxFontSizeMultiplier={maxNameScale}>
                {note}
              </AppText>
            )}
          </Column>
          <Column style={isStacked ? styles.inlineAmounts : styles.amounts}>{children}</Column>
        </Row>
      </Touchable>
      {optionsButton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingVertical: spacing.xs },
  besideButton: { paddingRight: 0 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', rowGap: 0 },
  amounts: { alignItems: 'flex-end' },
  inlineAmounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  readOnly: { opacity: 0.5 },
  complete: { textDecorationLine: 'line-through' },
});
