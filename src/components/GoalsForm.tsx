import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/spacing';
import { FOCUSES } from '../domain/settings';
import { useFormatter } from '../hooks/useFormatter';
import type { GoalsInput } from '../hooks/useGoalsInput';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { GoalStepper } from './GoalStepper';
import { Icon } from './Icon';
import { Column, Row } from './Flex';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const FOCUS_ICONS = { cut: 'trending-down', maintain: 'remove', bulk: 'trending-up' } as const;

export function GoalsForm({ input }: { input: GoalsInput }): ReactElement {
  const { t } = useFormatter();
  const { isNarrow, isLargeText } = useLayout();
  const cardStyles = useCardStyles();
  return (
    <Column gap="sm">
      <Row
        gap="xs"
        style={isLargeText && styles.stacked}
        role="radiogroup"
        aria-label={t('goals.focus')}
      >
        {FOCUSES.map(focus => {
          const isSelected = focus === input.focus;
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={focus}
              role="radio"
              label={t(`goals.focuses.${focus}`)}
              aria-checked={isSelected}
              onPress={() => input.setFocus(focus)}
              style={[
                cardStyles.surface,
                styles.focusCard,
                isLargeText ? styles.focusRow : layoutStyles.fill,
                isSelected && cardStyles.selected,
              ]}
            >
              <Icon name={FOCUS_ICONS[focus]} color={color} />
              <AppText variant={isNarrow && !isLargeText ? 'label' : 'bodyStrong'} color={color}>
                {t(`goals.focuses.${focus}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <GoalStepper label={t('common.calories')} input={input.kcalInput} step={50} />
      <GoalStepper label={t('common.protein')} input={input.proteinInput} step={5} />
    </Column>
  );
}

const styles = StyleSheet.create({
  focusCard: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 14,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  focusRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
