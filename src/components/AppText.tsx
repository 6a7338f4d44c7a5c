import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import type { ColorRole } from '../constants/colors';
import { typography } from '../constants/typography';
import type { TextVariant } from '../constants/typography';
import { useColors } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize, lineHeight, maxScale } = typography[variant];
  const textAlign = isCentered ? 'center' : undefined;
  // Android breaks at a soft hyphen only while hyphenation is on.
  const { children } = textProps;
  const hasSoftHyphen = typeof children === 'string' && children.includes('\u00ad');
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      android_hyphenationFrequency={hasSoftHyphen ? 'normal' : undefined}
      {...textProps}
      style={[{ fontFamily, fontSize, lineHeight, textAlign, color: colors[color] }, style]}
    />
  );
}
