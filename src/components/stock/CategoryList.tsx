import type { ReactElement } from "react";

import { BackupReminder } from "@/src/components/backup/BackupReminder";
import { RestoreButton } from "@/src/components/backup/RestoreButton";
import { ImportButton } from "@/src/components/import/ImportEntrances";
import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { screenReaderActions } from "@/src/components/ui/lists/rowActions";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { toCategory } from "@/src/hooks/data/ahead";
import { useCategoryList } from "@/src/hooks/data/categories";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

import { useCategoryActions } from "./useCategoryActions";

function countsOf({ productCount, units }: Category): string {
  return dotted(t("counts.products", { count: productCount }), t("counts.units", { count: units }));
}

export function CategoryList({ onCreate }: { onCreate(): void }): ReactElement {
  const list = useCategoryList();
  const open = useOpen();
  const { dialog, showMenu, actionsFor } = useCategoryActions();
  return (
    <>
      <PagedList
        showsSaved
        list={list}
        header={<BackupReminder />}
        renderItem={({ item }) => (
          <RowCard
            title={item.name}
            detail={countsOf(item)}
            onPress={() => open(...toCategory(item.id))}
            onLongPress={() => showMenu(item)}
            {...screenReaderActions(actionsFor(item))}
          />
        )}
        empty={
          <EmptyState
            glyph="package-variant-closed"
            title={t("categories.empty")}
            hint={t("categories.emptyHint")}
            action={{ label: t("categories.create"), onPress: onCreate }}
          >
            <ImportButton />
            <RestoreButton />
          </EmptyState>
        }
      />
      {dialog}
    </>
  );
}
