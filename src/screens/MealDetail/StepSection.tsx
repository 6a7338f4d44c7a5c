import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { layoutStyles } from '../../components/layoutStyles';
import { Section } from '../../components/Section';
import { radius } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

export function StepSection({
  recipe,
  onStartCooking,
}: {
  recipe: Recipe;
  onStartCooking: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t, getRecipeSteps } = useFormatter();
  const { isLargeText, isNarrow } = useLayout();
  return (
    <Section
      title={t('meal.steps')}
      accessory={<TextButton label={t('cook.title')} icon="play-circle" onPress={onStartCooking} />}
    >
      {getRecipeSteps(recipe).map((step, index) => (
        <View key={step} accessible style={isLargeText ? styles.stackedStep : styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText
            maxFontSizeMultiplier={isNarrow ? 1.6 : 1.8}
            style={!isLargeText && layoutStyles.fill}
          >
            {step}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  step: { flexDirection: 'row', gap: 12, marginBottom: 2 },
  stackedStep: { gap: 4 },
  number: {
    width: 27,
    height: 27,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primarySurface,
  },
}));
