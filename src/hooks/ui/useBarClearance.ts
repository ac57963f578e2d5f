import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/src/theme/tokens";

const BAR_GAP = 8;
// Narrower than this, five tabs of 44 and the active one's label do not fit beside "+".
const WIDTH_FOR_ONE_ROW = 380;

interface BarLayout {
  bottom: number;
  addSitsAbove: boolean;
}

export function useBarLayout(): BarLayout {
  const { width } = useWindowDimensions();
  return {
    bottom: Math.max(useSafeAreaInsets().bottom, 12),
    addSitsAbove: width < WIDTH_FOR_ONE_ROW,
  };
}

/** How much of the bottom of a screen the tab bar and "+" can cover. */
export function useBarClearance(hasAdd = true): number {
  const { bottom, addSitsAbove } = useBarLayout();
  return bottom + (sizes.bar + BAR_GAP) * (hasAdd && addSitsAbove ? 2 : 1);
}
