import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RecipePhoto } from '../../components/meals/RecipePhoto';
import { Column } from '../../components/Flex';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../constants/spacing';
import { typography } from '../../constants/typography';
import type { Recipe } from '../../domain/catalogue';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';

// The width of the steps' longest word, "Frühlingszwiebelringen", which must not be split.
const LONGEST_WORD_EM = 12.1;

interface StepCardProps {
  recipe: Recipe;
  stepIndex: number;
  /** Shown under the instruction. */
  children?: ReactNode;
}

/** One step in large type, under the recipe's photo where the screen has room for it. */
export function StepCard({ recipe, stepIndex, children }: StepCardProps): ReactElement {
  const { t, getRecipeTitle, getRecipeSteps } = useFormatter();
  const { width, height, hasRoomForDecoration, isWide } = useLayout();
  const instruction = getRecipeSteps(recipe)[stepIndex];
  const textWidth = Math.min(width, MAX_CONTENT_WIDTH) - 4 * spacing.md;
  const maxFontSize = textWidth / LONGEST_WORD_EM;
  const fontSize = Math.min(isWide ? 32 : typography.instruction.fontSize, maxFontSize);
  useAnnouncement(instruction);
  return (
    <Card style={styles.card}>
      {hasRoomForDecoration && (
        <RecipePhoto
          recipe={recipe}
          style={[styles.photo, { height: height * (isWide ? 0.3 : 0.15) }]}
        />
      )}
      <Column gap="sm" style={styles.texts}>
        <Column>
          <AppText variant="subheading" color="primary" role="heading" maxFontSizeMultiplier={1.3}>
            {t('cook.step', { number: stepIndex + 1 })}
          </AppText>
          <AppText variant="note" color="textMuted" maxFontSizeMultiplier={1.3}>
            {getRecipeTitle(recipe)}
          </AppText>
        </Column>
        <AppText
          variant="instruction"
          maxFontSizeMultiplier={Math.max(1, maxFontSize / fontSize)}
          style={{ fontSize, lineHeight: fontSize * 1.45 }}
        >
          {instruction}
        </AppText>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  photo: { borderTopLeftRadius: radius.card - 1, borderTopRightRadius: radius.card - 1 },
  texts: { padding: spacing.md },
});
