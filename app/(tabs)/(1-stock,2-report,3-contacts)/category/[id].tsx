import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { ProductList } from "@/src/components/stock/ProductList";
import { SortControl, useProductSort } from "@/src/components/stock/SortControl";
import { useCategoryActions } from "@/src/components/stock/useCategoryActions";
import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { MissingScreen } from "@/src/components/ui/screens/Loaded";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useCategory } from "@/src/hooks/data/categories";
import { useLeave, useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

/** A category's products. The list does not wait for the category's name; both are read at once. */
export default function ShowCategory(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const category = useCategory(id).data;
  const sort = useProductSort();
  const [search, setSearch] = useState("");
  const open = useOpen();
  const { showMenu, dialog } = useCategoryActions(useLeave());

  if (category === null) return <MissingScreen message={t("missing.category")} />;
  return (
    <Screen
      title={category?.name}
      actions={
        <GlyphButton
          glyph="dots-horizontal"
          label={t("categories.actions")}
          onPress={() => category && showMenu(category)}
        />
      }
      controls={
        <>
          <SearchField hint={t("products.searchCategory")} search={search} onSearch={setSearch} />
          <SortControl />
        </>
      }
      add={{ label: t("products.add"), onPress: () => open(`/product-form?categoryId=${id}`) }}
    >
      <ProductList
        showsSaved
        filter={{ kind: "category", categoryId: id, sort, search }}
        onSavedHidden={() => setSearch("")}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              glyph="package-variant-closed"
              title={t("products.empty")}
              hint={t("common.addFirst")}
            />
          )
        }
      />
      {dialog}
    </Screen>
  );
}
