import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProductForm } from "@/src/components/stock/ProductForm";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useProductForForm, useProductSave } from "@/src/hooks/data/products";
import { t } from "@/src/utils/i18n";

export default function EditProduct(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProductForForm(id);
  const write = useProductSave(query.data ?? {});
  return (
    <Loaded query={query} missing={t("missing.product")}>
      {(product) => <ProductForm preset={product} write={write} />}
    </Loaded>
  );
}
