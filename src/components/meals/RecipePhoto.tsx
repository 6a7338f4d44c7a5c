import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { getAverageColor } from '../../domain/blurhash';
import type { Recipe } from '../../domain/catalogue';
import { ANIMATION_DURATION_MS, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Blurhash } from './Blurhash';

interface RecipePhotoProps {
  recipe: Recipe;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Draws only the blurhash's average colour while loading, which is enough at a small size. */
  isThumbnail?: boolean;
}

function FadingPhoto({ recipe, style, isThumbnail }: RecipePhotoProps): ReactElement {
  const { uri, reportFailure } = usePhotoUri(recipe.photoKey);
  // A photo that was shown before appears at once, without a blurhash.
  const [phase, setPhase] = useState<'loading' | 'fading' | 'shown'>(uri ? 'shown' : 'loading');
  const opacity = useAnimatedNumber(phase === 'loading' ? 0 : 1);

  useEffect(() => {
    if (phase !== 'fading') return;
    const timer = setTimeout(() => setPhase('shown'), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: getAverageColor(recipe.blurhash) }, style]}
    >
      {phase !== 'shown' && !isThumbnail && <Blurhash hash={recipe.blurhash} />}
      {uri !== undefined && (
        <Animated.Image
          testID={`photo-${recipe.photoKey}`}
          source={{ uri }}
          fadeDuration={0}
          resizeMethod="resize"
          onLoad={phase === 'loading' ? () => setPhase('fading') : undefined}
          onError={() => {
            setPhase('loading');
            reportFailure();
          }}
          style={[styles.image, { opacity }]}
        />
      )}
    </View>
  );
}

/** Decorative: the recipe's title is always beside it. */
export function RecipePhoto(props: RecipePhotoProps): ReactElement {
  return <FadingPhoto key={props.recipe.photoKey} {...props} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
