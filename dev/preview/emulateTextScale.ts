import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` components. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** The font size and line height that a phone would use for `props`. */
function getScaledStyle(props: TextProps, textScale: number): TextStyle {
  if (props.allowFontScaling === false) return {};
  const multiplier = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  return {
    ...(fontSize === undefined ? {} : { fontSize: fontSize * multiplier }),
    ...(lineHeight === undefined ? {} : { lineHeight: lineHeight * multiplier }),
  };
}

/**
 * Emulates the system's text size setting, which react-native-web lacks. Call it once, before the
 * first render. Returns a function that changes the setting while the app runs.
 */
export function emulateTextScale(initialTextScale: number): (textScale: number) => void {
  let currentTextScale = initialTextScale;
  function setFontScale(): void {
    Dimensions.get('window').fontScale = currentTextScale;
  }
  setFontScale();
  // A resize resets `fontScale`. This listener is the first, so it runs before any component's.
  Dimensions.addEventListener('change', setFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const { fontScale } = useWindowDimensions();
      return render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
    };
  }

  return textScale => {
    currentTextScale = textScale;
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
