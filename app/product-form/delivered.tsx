import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProductForm } from "@/src/components/stock/ProductForm";
import { useDeliveredProductSave } from "@/src/hooks/data/sheets";

/** A product that a delivery brings for the first time. Its units come in on the sheet. */
export default function NewDeliveredProduct(): ReactElement {
  const { sku, supplierId, supplierName } = useLocalSearchParams<Record<string, string>>();
  return (
    <ProductForm
      preset={{ quantity: 0, sku, supplierId, supplierName }}
      write={useDeliveredProductSave()}
    />
  );
}
