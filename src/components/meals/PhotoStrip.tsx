import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { catalogue } from '../../data/catalogue';
import { RecipePhoto } from './RecipePhoto';

const SHOWCASE_RECIPES = [
  'berry-skyr-bowl',
  'sesame-chicken-rice-bowl',
  'salmon-potato-wedges',
].flatMap(id => catalogue.recipesById.get(id) ?? []);

/** Three meals side by side, as the picture of an introductory screen. `style` sets the height. */
export function PhotoStrip({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.strip, style]}>
      {SHOWCASE_RECIPES.map((recipe, index) => (
        <RecipePhoto key={recipe.id} recipe={recipe} style={{ flex: index === 1 ? 2 : 1 }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: 3, overflow: 'hidden' } });
