import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { TextField } from "@/src/components/ui/fields/TextField";
import { FormScreen } from "@/src/components/ui/screens/FormScreen";
import { useCategorySave } from "@/src/hooks/data/categories";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";
import { categorySchema } from "@/src/validations/category";

export function useCategoryForm(
  name: string,
): UseFormReturn<{ name: string | null }, unknown, { name: string }> {
  return useForm({ resolver: zodResolver(categorySchema), defaultValues: { name } });
}

export function CategoryForm({ category }: { category?: Category }): ReactElement {
  const form = useCategoryForm(category?.name ?? "");
  return (
    <FormScreen
      title={t(category ? "categories.renameTitle" : "categories.newTitle")}
      form={form}
      write={useCategorySave(category?.id)}
      inputOf={({ name }) => name}
    >
      {(submit) => (
        <TextField
          autoFocus
          control={form.control}
          name="name"
          label={t("common.name")}
          onSubmit={submit}
        />
      )}
    </FormScreen>
  );
}
