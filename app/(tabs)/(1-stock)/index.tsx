import { useState, type ReactElement } from "react";

import { SheetButtons } from "@/src/components/sheets/SheetButtons";
import { CategoryList } from "@/src/components/stock/CategoryList";
import { ProductList } from "@/src/components/stock/ProductList";
import { NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

export default function StockTab(): ReactElement {
  const [search, setSearch] = useState("");
  const open = useOpen();

  function create(): void {
    // Search results would hide the new category.
    setSearch("");
    open("/category-form");
  }

  return (
    <Screen
      isTabRoot
      title={t("tabs.stock")}
      controls={
        <>
          <SearchField hint={t("products.searchHint")} search={search} onSearch={setSearch} />
          {!search && <SheetButtons />}
        </>
      }
      add={{ label: t("categories.add"), onPress: create }}
    >
      {search ? (
        <ProductList filter={{ kind: "search", search }} empty={<NoMatches />} />
      ) : (
        <CategoryList onCreate={create} />
      )}
    </Screen>
  );
}
