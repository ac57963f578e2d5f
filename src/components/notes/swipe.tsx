// One gesture serves the whole list. A gesture on every row made the list several times slower to draw.
import { createContext, use, useState, type PropsWithChildren, type ReactElement } from "react";
import { Animated, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from "react-native-gesture-handler";

import { Glyph } from "@/src/components/ui/text/Glyph";

const FAR_ENOUGH = 96;
// A swipe starts only once it is clearly sideways, so that it never takes a scroll.
const SLOP = 16;

interface TouchedRow {
  /** Null once the swipe is over. */
  setShift(shift: number | null): void;
  onSwipe(): void;
}

class Swipe {
  private readonly shift = new Animated.Value(0);
  private touched: TouchedRow | null = null;
  private moving: TouchedRow | null = null;

  constructor() {
    this.shift.addListener(({ value }) => this.moving?.setShift(value));
  }

  touch(row: TouchedRow): void {
    this.touched = row;
  }

  start(): void {
    this.shift.stopAnimation();
    this.moving = this.touched;
    this.move(0);
  }

  move(distance: number): void {
    this.shift.setValue(Math.min(0, distance));
  }

  end(isFarEnough: boolean): void {
    const row = this.moving;
    if (isFarEnough) row?.onSwipe();
    const back = Animated.timing(this.shift, { toValue: 0, duration: 200, useNativeDriver: false });
    back.start(() => row?.setShift(null));
  }

  release(): void {
    this.touched = null;
  }
}

const ListSwipe = createContext<Swipe | null>(null);

/** The gesture root is here and not around the app, so that the library is not part of start-up. */
export function SwipeArea({ children }: PropsWithChildren): ReactElement {
  const [swipe] = useState(() => new Swipe());
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    testID: "swipe",
    onActivate: () => swipe.start(),
    onUpdate: ({ translationX }) => swipe.move(translationX),
    onDeactivate: ({ translationX, canceled }) =>
      swipe.end(!canceled && translationX < -FAR_ENOUGH),
    onFinalize: () => swipe.release(),
  });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <ListSwipe value={swipe}>{children}</ListSwipe>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

interface SwipeRowProps {
  onSwipe(): void;
  /** While it is swiping, the row must take no press: a browser ends a swipe with a click. */
  children(isSwiping: boolean): ReactElement;
}

/** A row that is deleted by a swipe to the left. A short swipe springs back. */
export function SwipeRow({ onSwipe, children }: SwipeRowProps): ReactElement {
  const swipe = use(ListSwipe) as Swipe;
  const [shift, setShift] = useState<number | null>(null);
  const isSwiping = shift !== null;
  const touch = (): void => swipe.touch({ setShift, onSwipe });
  return (
    // A phone reports the touch, and a browser the pointer. A browser only pans as the row allows.
    <View onTouchStart={touch} onPointerDown={touch} className="mb-2 web:touch-pan-y">
      {isSwiping && (
        <View className="absolute inset-0 items-end justify-center rounded-control bg-accent pr-6">
          <Glyph name="trash-can-outline" color="canvas" />
        </View>
      )}
      <View style={{ transform: [{ translateX: shift ?? 0 }] }}>{children(isSwiping)}</View>
    </View>
  );
}
