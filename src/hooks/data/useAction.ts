import { useRef, useState } from "react";

import { describeFailure } from "@/src/utils/errors";

interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  failure: string | null;
}

/** Runs one write at a time, so that a double tap acts once, and keeps why the last one failed. */
export function useAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<unknown> | void,
): Action<Args> {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await act(...args);
    } catch (error) {
      setFailure(describeFailure(error));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy, failure };
}
