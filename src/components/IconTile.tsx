import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export type TileTone = 'primary' | 'danger' | 'warning';

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: TileTone;
}

export function IconTile({ name, size = 32, tone = 'primary' }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[`${tone}Surface`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}
