import { useEffect, useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { Refusal } from "@/src/utils/errors";
import { inBackground } from "@/src/utils/logger";

import type { Write } from "./useWrite";

export interface Submission<Values extends FieldValues, Output, Input, Result> {
  form: UseFormReturn<Values, unknown, Output>;
  write: Write<Input, Result>;
  /** `edited` has only the fields that the owner changed, so the rest cannot overwrite newer ones. */
  inputOf(output: Output, edited: Partial<Output>): NoInfer<Input>;
  onSaved?(result: Result): void;
}

interface Submit {
  submit(): void;
  /** A failure that belongs to no one field. */
  error: Error | null;
}

/** Validates and saves a form that closes afterwards. It saves once, however often it is asked. */
export function useSubmit<Values extends FieldValues, Output extends object, Input, Result>({
  form,
  write,
  inputOf,
  onSaved,
}: Submission<Values, Output, Input, Result>): Submit {
  const isSaved = useRef(false);
  const { error } = write;
  const field = error instanceof Refusal ? error.field : undefined;
  const isOfField = field !== undefined && field in form.getValues();

  // In an effect, so that the field has been unlocked and can take the focus.
  useEffect(() => {
    if (!isOfField) return;
    form.setError(field as Path<Values>, { message: error?.message }, { shouldFocus: true });
  }, [form, error, field, isOfField]);

  function save(output: Output): void {
    if (isSaved.current) return;
    const [typed, opened] = [form.getValues(), form.formState.defaultValues];
    const edited = Object.entries(output).filter(([name]) => typed[name] !== opened?.[name]);
    write.run(inputOf(output, Object.fromEntries(edited) as Partial<Output>), (result) => {
      isSaved.current = true;
      onSaved?.(result);
    });
  }

  return {
    submit: () => inBackground("task", form.handleSubmit(save)()),
    error: isOfField ? null : error,
  };
}
