import { useState, type ReactElement } from "react";
import { FlatList, Pressable, View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog } from "@/src/components/ui/dialogs/AppDialog";
import { WINDOWING } from "@/src/components/ui/lists/PagedList";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { useCurrency } from "@/src/hooks/data/settings";
import { useLocked } from "@/src/hooks/ui/useLocked";
import type { RowCheck } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { describeCheck } from "@/src/utils/importChecks";

const ROWS_ON_CARD = 3;

/** The first few on a card, which opens the whole list. */
export function RowsToCheck({ checks }: { checks: RowCheck[] }): ReactElement {
  const currency = useCurrency();
  const [isOpen, setOpen] = useState(false);
  const title = t("import.checks.title", { count: checks.length });
  const close = (): void => setOpen(false);
  function renderItem({ item }: { item: RowCheck }): ReactElement {
    const { row, notes } = describeCheck(item, currency);
    return <RowCard title={row} detail={notes} />;
  }
  return (
    <>
      <Pressable
        role="button"
        disabled={useLocked()}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1 rounded-control border border-caution-edge bg-caution-tint py-3 pl-4 pr-2 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <AppText tone="caution" weight="semibold">
            {title}
          </AppText>
          {checks.slice(0, ROWS_ON_CARD).map((check) => (
            <AppText key={check.row} size="caption" tone="caution" numberOfLines={2}>
              {t("import.checks.line", describeCheck(check, currency))}
            </AppText>
          ))}
        </View>
        <Glyph name="chevron-right" color="caution" />
      </Pressable>
      {isOpen && (
        <AppDialog title={title} onDismiss={close}>
          <FlatList
            {...WINDOWING}
            tabIndex={0}
            data={checks}
            keyExtractor={({ row }) => String(row)}
            renderItem={renderItem}
          />
          <AppButton look="plain" label={t("common.done")} onPress={close} />
        </AppDialog>
      )}
    </>
  );
}
