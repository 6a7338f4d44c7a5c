import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import type { Meal } from '../../domain/planEntry';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { RecipePhoto } from './RecipePhoto';

interface MealThumbnailProps {
  meal: Meal;
  size: number;
  isRound?: boolean;
}

/** The recipe's photo, or an icon for a quick entry and for a recipe that the catalogue lacks. */
export function MealThumbnail({ meal, size, isRound }: MealThumbnailProps): ReactElement {
  const styles = useStyles();
  const recipe = meal.kind === 'recipe' ? catalogue.recipesById.get(meal.recipeId) : undefined;
  const frame = [{ width: size, height: size }, isRound ? styles.round : styles.square];
  if (recipe) return <RecipePhoto recipe={recipe} style={frame} isThumbnail />;
  return (
    <View style={[frame, styles.placeholder]}>
      <Icon
        name={meal.kind === 'quick' ? 'cafe-outline' : 'help'}
        size={size / 2}
        color="textMuted"
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  square: { borderRadius: radius.tile },
  round: { borderRadius: radius.full, borderWidth: 1.5, borderColor: colors.surface },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.track },
}));
