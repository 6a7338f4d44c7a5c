import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionReduced } from './useReduceMotion';

export const ANIMATION_DURATION_MS = 240;

/** A value that eases to each new `target`, or jumps to it under Reduce Motion. */
export function useAnimatedNumber(target: number, initialValue = target): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    if (previousTarget.current === target) return;
    previousTarget.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, target, value]);

  return value;
}
