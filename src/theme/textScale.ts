import { useWindowDimensions } from "react-native";

/** The `fontSize` to ask for. A phone applies the owner's text size by itself. */
export function scaledFontSize(size: number): number {
  return size;
}

/** How much larger than designed the owner's text is. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
