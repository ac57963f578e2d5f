import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Glyph } from "@/src/components/ui/Glyph";

const FAR_ENOUGH = 96;
// A swipe starts only once it is clearly sideways, so that it never takes a scroll.
const SLOP = 16;

interface SwipeAwayProps {
  /** The finger is now swiping, so its release is no tap. */
  onStart(): void;
  onSwipe(): void;
}

/** A row that is deleted by a swipe to the left. A short swipe springs back. */
export function SwipeAway({
  onStart,
  onSwipe,
  children,
}: PropsWithChildren<SwipeAwayProps>): ReactElement {
  const offset = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      scheduleOnRN(onStart);
    },
    onUpdate: ({ translationX }) => {
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && translationX < -FAR_ENOUGH) scheduleOnRN(onSwipe);
      offset.set(withTiming(0));
    },
  });
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View className="mb-2">
      <View className="absolute inset-0.5 items-end justify-center rounded-control bg-accent pr-6">
        <Glyph name="trash-can-outline" color="canvas" />
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={shifted}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
