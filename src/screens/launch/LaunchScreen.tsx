import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, View, type ViewStyle } from 'react-native';

import { LINK_POINTS, LinkDrawing } from '@/components/LinkDrawing';
import { Logo } from '@/components/Logo';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { colors } from '@/theme';

const DURATION_MS = 1600;
const STILL_MS = 700;

/** When each packet leaves the phone and how long it travels, as parts of the whole. */
const PACKET_STARTS = [0.02, 0.11, 0.2, 0.29, 0.38];
const PACKET_TRAVEL = 0.26;
const LED_ON = [0.6, 0.72];

function dot(x: number, y: number, radius: number, backgroundColor: string): ViewStyle {
  const size = 2 * radius;
  return {
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: size,
    height: size,
    borderRadius: radius,
    backgroundColor,
  };
}

interface LaunchScreenProps {
  animatesNatively: boolean;
  onDone: () => void;
}

export function LaunchScreen({ animatesNatively, onDone }: LaunchScreenProps): ReactElement {
  const [time] = useState(() => new Animated.Value(0));
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      // With reduced motion it starts on its last frame and only waits.
      if (still) time.setValue(1);
      Animated.timing(time, {
        toValue: 1,
        duration: still ? STILL_MS : DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: animatesNatively,
      }).start(() => finish());
    });
    return () => time.stopAnimation();
  }, [time, animatesNatively]);

  const between = (
    inputRange: number[],
    outputRange: number[],
  ): Animated.AnimatedInterpolation<number> =>
    time.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const { cableStart, cableEnd, cableY, led } = LINK_POINTS;
  const lit = { opacity: between(LED_ON, [0, 1]) };

  return (
    <Touchable
      aria-label="Skip"
      onPress={onDone}
      className="absolute inset-0 items-center justify-center gap-8 bg-ground"
    >
      <LinkDrawing>
        {PACKET_STARTS.map((start) => {
          const end = start + PACKET_TRAVEL;
          return (
            <Animated.View
              key={start}
              style={[
                dot(cableStart, cableY, 4, colors.ink.DEFAULT),
                {
                  opacity: between([start, start + 0.03, end - 0.03, end], [0, 1, 1, 0]),
                  transform: [{ translateX: between([start, end], [0, cableEnd - cableStart]) }],
                },
              ]}
            />
          );
        })}
        <View style={dot(led.x, led.y, 3, colors.line.bright)} />
        <Animated.View style={[dot(led.x, led.y, 10, colors.good.line), lit]} />
        <Animated.View style={[dot(led.x, led.y, 4, colors.good.DEFAULT), lit]} />
      </LinkDrawing>
      <View className="items-center gap-2">
        <View className="flex-row items-center gap-2">
          <Logo size={32} />
          <Typography variant="title">Bootpin</Typography>
        </View>
        <Typography variant="caption" tone="muted">
          Tap to skip
        </Typography>
      </View>
    </Touchable>
  );
}
