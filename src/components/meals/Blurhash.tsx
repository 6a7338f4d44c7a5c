import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { sampleBlurhash } from '../../domain/blurhash';

// Each of the nine samples takes four nodes, which keeps the drawing under 40.
const GRID_SIZE = 3;
const SPOT_RADIUS = 0.36;

/** Soft spots of colour, to be drawn over the hash's average colour. */
export const Blurhash = memo(function Blurhash({ hash }: { hash: string }): ReactElement {
  const idPrefix = useId().replace(/\W/g, '');
  const samples = sampleBlurhash(hash, GRID_SIZE);
  return (
    <Svg
      testID="blurhash"
      viewBox="0 0 1 1"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {samples.map(({ color }, index) => (
          <RadialGradient key={index} id={`${idPrefix}-${index}`}>
            <Stop offset={0.15} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {samples.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={SPOT_RADIUS} fill={`url(#${idPrefix}-${index})`} />
      ))}
    </Svg>
  );
});
