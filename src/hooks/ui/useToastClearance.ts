import { useTextScale } from "@/src/theme/textScale";

import { useBarClearance } from "./useBarClearance";

// A sale's toast fits three lines of body text. If large text needs more, its Undo stays this low.
const TEXT_HEIGHT = 3 * 22;
const PADDING = 24;

/** How much of the bottom of a screen the tab bar and a toast above it can cover. */
export function useToastClearance(): number {
  return useBarClearance() + TEXT_HEIGHT * useTextScale() + PADDING;
}
