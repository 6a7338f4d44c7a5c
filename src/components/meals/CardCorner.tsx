import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { MIN_TOUCH_SIZE, radius } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { useFavourite } from '../../hooks/useFavourite';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Touchable } from '../Touchable';

function CornerIcon({
  name,
  color = 'onPhotoControl',
}: {
  name: IconName;
  color?: ColorRole;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={name} size={18} color={color} />
    </View>
  );
}

export function CornerLock(): ReactElement {
  const styles = useStyles();
  return (
    <View pointerEvents="none" style={styles.corner}>
      <CornerIcon name="lock-closed" />
    </View>
  );
}

interface CornerHeartProps {
  recipe: Recipe;
  onRemoved?: (recipe: Recipe) => void;
}

export function CornerHeart({ recipe, onRemoved }: CornerHeartProps): ReactElement {
  const styles = useStyles();
  const { t, getRecipeTitle } = useFormatter();
  const [isFavourite, toggleFavourite] = useFavourite(recipe.id);
  return (
    <Touchable
      role="checkbox"
      label={t('common.labelledValue', {
        label: t('favourites.favourite'),
        value: getRecipeTitle(recipe),
      })}
      aria-checked={isFavourite}
      onPress={() => {
        toggleFavourite();
        if (isFavourite) onRemoved?.(recipe);
      }}
      style={styles.corner}
    >
      {isFavourite ? (
        <CornerIcon name="heart" color="favourite" />
      ) : (
        <CornerIcon name="heart-outline" />
      )}
    </Touchable>
  );
}

export function CornerAddButton({
  recipe,
  onPress,
}: {
  recipe: Recipe;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t, getRecipeTitle } = useFormatter();
  return (
    <Touchable
      label={t('plan.addNamedMeal', { name: getRecipeTitle(recipe) })}
      onPress={onPress}
      style={styles.corner}
    >
      <CornerIcon name="add" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  corner: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.photoControl,
  },
}));
