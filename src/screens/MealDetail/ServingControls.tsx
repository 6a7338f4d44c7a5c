import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { spacing } from '../../constants/spacing';
import { KCAL_TARGET_RULE } from '../../domain/numberInput';
import { useFormatter } from '../../hooks/useFormatter';
import { formatRangeError } from '../../hooks/useNumberInput';
import { PortionSlider } from './PortionSlider';
import { SERVING_MODES } from './useServingEditor';
import type { ServingEditor } from './useServingEditor';

export function ServingControls({ editor }: { editor: ServingEditor }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const error = editor.isTargetInvalid ? formatRangeError(KCAL_TARGET_RULE, formatter) : null;
  return (
    <Card style={styles.card}>
      <SegmentedControl
        choices={SERVING_MODES}
        value={editor.mode}
        getChoiceLabel={mode => t(`meal.${mode}`)}
        onChange={editor.setMode}
      />
      {editor.mode === 'portions' ? (
        <PortionSlider portions={editor.serving.scale} onChange={editor.setPortions} />
      ) : (
        <Column gap="xs" style={styles.target}>
          <NumberField
            label={t('meal.kcalTarget')}
            isLabelHidden
            input={{
              rule: KCAL_TARGET_RULE,
              text: editor.targetText,
              setText: editor.setTargetText,
              error,
            }}
            onBlur={editor.commitTarget}
          />
          {error === null && <Footnote message={t('meal.kcalTargetHint')} />}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 4 },
  target: { marginTop: spacing.xs },
});
