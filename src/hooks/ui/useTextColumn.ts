import type { ViewStyle } from "react-native";

import { useTextScale } from "@/src/theme/textScale";

/**
 * For text that needs this much of a wrapping row at the designed size, and more as it grows.
 * A width in rem would not do: on a phone, rem does not follow the owner's text size.
 */
export function useTextColumn(width: number): ViewStyle {
  return { flexBasis: width * useTextScale(), flexGrow: 1, flexShrink: 1 };
}
