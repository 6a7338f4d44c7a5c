import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RecipePhoto } from '../../components/meals/RecipePhoto';
import { Column, Row } from '../../components/Flex';
import { radius, spacing } from '../../constants/spacing';
import { typography } from '../../constants/typography';
import type { Recipe } from '../../domain/catalogue';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';

/** One step in large type. */
export function StepCard({
  recipe,
  stepIndex,
}: {
  recipe: Recipe;
  stepIndex: number;
}): ReactElement {
  const { t, getRecipeTitle, getRecipeSteps } = useFormatter();
  const { height, isLargeText, isNarrow } = useLayout();
  const instruction = getRecipeSteps(recipe)[stepIndex];
  useAnnouncement(instruction);
  return (
    <Card style={[styles.card, { minHeight: height * 0.4 }]}>
      <Row gap="md">
        {!isLargeText && <RecipePhoto recipe={recipe} style={styles.photo} isThumbnail />}
        <Column fill>
          <AppText variant="subheading" color="primary" role="heading">
            {t('cook.step', { number: stepIndex + 1 })}
          </AppText>
          <AppText variant="note" color="textMuted">
            {getRecipeTitle(recipe)}
          </AppText>
        </Column>
      </Row>
      <AppText
        variant="instruction"
        maxFontSizeMultiplier={isNarrow ? 1 : typography.instruction.maxScale}
        style={isNarrow && styles.narrowInstruction}
      >
        {instruction}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  narrowInstruction: { fontSize: 21, lineHeight: 31 },
  photo: { width: 64, height: 64, borderRadius: radius.tile },
});
