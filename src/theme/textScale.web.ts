// A browser's text size only reaches rem units, and inline styles here are in pixels.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function scaledFontSize(size: number): number {
  return size * scale;
}

export function useTextScale(): number {
  return scale;
}
