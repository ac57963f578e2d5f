import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

const UNNOTICED_MS = 100;

export interface Queue {
  /** Runs the task once all earlier ones have ended. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Whether the task under way has lasted long enough for the owner to notice. */
  isHeldUp: StoreApi<boolean>;
}

export function createQueue(): Queue {
  const mutex = new Mutex();
  const isHeldUp = createStore(() => false);

  async function watch<Result>(task: () => Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => isHeldUp.setState(true), UNNOTICED_MS);
    try {
      return await task();
    } finally {
      clearTimeout(timer);
      isHeldUp.setState(false);
    }
  }
  return { runExclusive: (task) => mutex.runExclusive(() => watch(task)), isHeldUp };
}
