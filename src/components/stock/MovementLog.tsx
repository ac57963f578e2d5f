import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { toneOf, UndonePill } from "@/src/components/history/changeLook";
import { HistoryLink } from "@/src/components/history/HistoryLink";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useTextColumn } from "@/src/hooks/ui/useTextColumn";
import { useToday } from "@/src/hooks/ui/useToday";
import type { Movement, Product } from "@/src/types/product";
import { formatMoment } from "@/src/utils/dates";
import { describeKinds } from "@/src/utils/entryText";
import { t } from "@/src/utils/i18n";
import { formatChange } from "@/src/utils/money";

function MovementRow(props: Movement & { open(href: Href): void }): ReactElement {
  const { entryId, kind, delta, reason, quantityAfter, createdAt, undoDepth, isUndone, open } =
    props;
  const today = useToday();
  const action = describeKinds([kind], undoDepth);
  return (
    <View role="listitem">
      <Pressable
        role="button"
        onPress={() => open(`/entry/${entryId}`)}
        className="min-h-control flex-row flex-wrap content-center items-center justify-end gap-x-3 border-b border-edge py-2 active:bg-panel"
      >
        <AppText figures weight="semibold" tone={toneOf(delta, isUndone)} className="min-w-8">
          {formatChange(delta)}
        </AppText>
        <View style={useTextColumn(96)}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText>{action}</AppText>
            {isUndone && <UndonePill />}
          </View>
          {reason !== null && reason !== action && <AppText size="caption">{reason}</AppText>}
          <AppText size="small" tone="quiet">
            {formatMoment(createdAt, today)}
          </AppText>
        </View>
        <AppText size="caption" tone="quiet">
          {t("movements.left", { quantity: quantityAfter })}
        </AppText>
      </Pressable>
    </View>
  );
}

export function MovementLog({ product }: { product: Product }): ReactElement {
  const { id: productId, movements } = product;
  const open = useOpen();
  return (
    <>
      <View className="px-1">
        <Heading>{t("movements.title")}</Heading>
        {movements.length === 0 ? (
          <AppText tone="quiet" className="py-3">
            {t("movements.empty")}
          </AppText>
        ) : (
          <View role="list">
            {movements.map((movement) => (
              <MovementRow key={movement.id} {...movement} open={open} />
            ))}
          </View>
        )}
      </View>
      {movements.length > 0 && (
        <HistoryLink detail={t("history.ofProduct")} params={{ productId }} />
      )}
    </>
  );
}
