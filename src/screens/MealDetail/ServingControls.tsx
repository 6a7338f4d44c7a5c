import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { NumberField } from '../../components/NumberField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Flex';
import { spacing } from '../../constants/spacing';
import { KCAL_TARGET_RULE } from '../../domain/numberInput';
import { useFormatter } from '../../hooks/useFormatter';
import { PortionSlider } from './PortionSlider';
import { SERVING_MODES } from './useServingEditor';
import type { ServingEditor } from './useServingEditor';

export function ServingControls({ editor }: { editor: ServingEditor }): ReactElement {
  const { t, formatRangeError } = useFormatter();
  const [isTyping, setIsTyping] = useState(false);
  const rangeMessage = formatRangeError(KCAL_TARGET_RULE);
  // Every valid target starts with one or two digits, so these show the range as a hint.
  const isIncomplete = isTyping && /^\d{0,2}$/.test(editor.targetText);
  const error = editor.isTargetInvalid && !isIncomplete ? rangeMessage : null;

  const changeText = (text: string): void => {
    setIsTyping(true);
    editor.setTargetText(text);
  };
  const finishTyping = (): void => {
    setIsTyping(false);
    editor.commitTarget();
  };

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
              setText: changeText,
              error,
            }}
            onBlur={finishTyping}
          />
          {error === null && (
            <Footnote message={isIncomplete ? rangeMessage : t('meal.kcalTargetHint')} />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 4 },
  target: { marginTop: spacing.xs },
});
