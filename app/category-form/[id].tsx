import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CategoryForm } from "@/src/components/stock/CategoryForm";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useCategoryForForm } from "@/src/hooks/data/categories";
import { t } from "@/src/utils/i18n";

export default function RenameCategory(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useCategoryForForm(id)} missing={t("missing.category")}>
      {(category) => <CategoryForm category={category} />}
    </Loaded>
  );
}
