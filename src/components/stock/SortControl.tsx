import type { ReactElement } from "react";

import { Segments } from "@/src/components/ui/fields/Segments";
import { usePreferences } from "@/src/stores/preferences";
import type { ProductSort } from "@/src/types/product";
import { t } from "@/src/utils/i18n";

const SORTS: ProductSort[] = ["name", "quantity", "value"];

export function useProductSort(): ProductSort {
  return usePreferences((preferences) => preferences.productSort);
}

export function SortControl(): ReactElement {
  return (
    <Segments
      values={SORTS}
      labelOf={(sort) => t(`products.sort.${sort}`)}
      selected={useProductSort()}
      onSelect={(productSort) => usePreferences.setState({ productSort })}
    />
  );
}
