/** Long work awaits this between its slices, with the share of it that is done. */
export type Pace = (share: number) => Promise<void>;

const LONGEST_TURN_MS = 40;
const ITEMS_PER_SLICE = 250;

/** Ends work that nobody waits for any more. */
export class Cancelled extends Error {}

/** Lets taps and drawing through many times a second. */
export function createPace(onProgress?: (share: number) => void, signal?: AbortSignal): Pace {
  let resumedAt = performance.now();
  return async (share) => {
    if (performance.now() - resumedAt >= LONGEST_TURN_MS && !signal?.aborted) {
      onProgress?.(share);
      await new Promise((resume) => setTimeout(resume));
      resumedAt = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

/** The pace of a stage that takes the whole work from one share to another. */
export function stageOf(pace: Pace, from: number, to: number): Pace {
  return (share) => pace(from + share * (to - from));
}

export async function inSlices<Item>(
  items: readonly Item[],
  pace: Pace,
  work: (slice: Item[], start: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    await pace(start / items.length);
    work(items.slice(start, start + ITEMS_PER_SLICE), start);
  }
}
