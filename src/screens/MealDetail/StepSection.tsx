import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { layoutStyles } from '../../components/Screen';
import { Section } from '../../components/Section';
import { radius } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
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
  return (
    <Section
      title={t('meal.steps')}
      accessory={<TextButton label={t('cook.title')} icon="play-circle" onPress={onStartCooking} />}
    >
      {getRecipeSteps(recipe).map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={layoutStyles.fill}>{step}</AppText>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  step: { flexDirection: 'row', gap: 12, marginBottom: 2 },
  number: {
    width: 27,
    height: 27,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primarySurface,
  },
}));
