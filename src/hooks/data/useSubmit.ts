import { useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { Refusal } from "@/src/utils/errors";

import { useAction } from "./useAction";

interface Submit {
  submit(): void;
  /** A failure that belongs to no one field. */
  failure: string | null;
}

/** Validates and saves a form that closes afterwards. It saves once, however often it is asked. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<void>,
): Submit {
  const isSaved = useRef(false);

  async function saveValid(output: Output): Promise<void> {
    if (isSaved.current) return;
    try {
      await save(output);
      isSaved.current = true;
    } catch (error) {
      if (!(error instanceof Refusal && error.field && error.field in form.getValues()))
        throw error;
      form.setError(error.field as Path<Values>, { message: error.message }, { shouldFocus: true });
    }
  }

  const { run, failure } = useAction(() => form.handleSubmit(saveValid)());
  return { submit: () => void run(), failure };
}
