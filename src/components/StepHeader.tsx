import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../constants/spacing';
import { useFormatter } from '../hooks/useFormatter';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Flex';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  /** A button before the progress bar. */
  children?: ReactNode;
}

export function StepHeader({ stepIndex, stepCount, children }: StepHeaderProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Row gap="md" style={[layoutStyles.column, styles.header]}>
      {children}
      <Column fill>
        <ProgressBar fraction={(stepIndex + 1) / stepCount} height={8} />
      </Column>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {t('common.countOfTotal', { done: stepIndex + 1, total: stepCount })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginVertical: spacing.sm },
});
