import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProductForm } from "@/src/components/stock/ProductForm";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useCategoryForForm } from "@/src/hooks/data/categories";
import { useProductSave } from "@/src/hooks/data/products";
import { t } from "@/src/utils/i18n";

export default function NewProduct(): ReactElement {
  const { categoryId = "" } = useLocalSearchParams<{ categoryId?: string }>();
  const write = useProductSave({});
  return (
    <Loaded query={useCategoryForForm(categoryId)} missing={t("missing.category")}>
      {({ name }) => <ProductForm preset={{ categoryId, categoryName: name }} write={write} />}
    </Loaded>
  );
}
