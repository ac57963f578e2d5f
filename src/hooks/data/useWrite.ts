import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { showFailure } from "@/src/stores/toast";

export interface WriteState {
  isBusy: boolean;
  /** Why the last run failed, until the next one starts. */
  error: Error | null;
}

export interface Write<Input = void, Result = unknown> extends WriteState {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run(input: Input, onDone?: (result: Result) => void): void;
  /** Forgets the last failure. */
  reset(): void;
}

/** The write of a form or a dialog, which shows that it is busy and why it failed. */
export function useWrite<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): Write<Input, Result> {
  const isRunning = useRef(false);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ([input]: Parameters<Write<Input, Result>["run"]>) => write(input),
    onSuccess(result, [input, onDone]) {
      onSuccess?.(result, input);
      onDone?.(result);
    },
    onError(failure) {
      // Back has closed the screen that would have said so.
      if (!isShown.current) showFailure(failure);
    },
    onSettled() {
      isRunning.current = false;
    },
  });
  function run(input: Input, onDone?: (result: Result) => void): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate([input, onDone]);
  }
  return { run, reset, isBusy: isPending, error };
}

/** The write of a single tap, such as −1. Every tap joins the queue, and a failure is a toast. */
export function useTapWrite<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): (input: Input) => void {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess,
    onError: (error) => showFailure(error),
  }).mutate;
}
