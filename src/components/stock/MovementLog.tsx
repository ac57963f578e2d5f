import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useToday } from "@/src/hooks/ui/useToday";
import type { Movement } from "@/src/types/product";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { groupDigits } from "@/src/utils/money";

function MovementRow({ delta, reason, quantityAfter, createdAt }: Movement): ReactElement {
  const when = formatMoment(createdAt, useToday());
  return (
    <View
      accessible
      role="listitem"
      className="min-h-control flex-row flex-wrap content-center items-center justify-end gap-x-3 border-b border-edge py-2"
    >
      <AppText figures weight="semibold" tone={delta > 0 ? "gain" : "danger"} className="min-w-8">
        {(delta > 0 ? "+" : "−") + groupDigits(Math.abs(delta))}
      </AppText>
      <View className="grow basis-[96px]">
        <AppText>{reason ?? when}</AppText>
        {reason !== null && (
          <AppText size="small" tone="quiet">
            {when}
          </AppText>
        )}
      </View>
      <AppText size="caption" tone="quiet">
        {t("movements.left", { quantity: quantityAfter })}
      </AppText>
    </View>
  );
}

export function MovementLog({ movements }: { movements: Movement[] }): ReactElement {
  return (
    <View className="px-1">
      <Heading>{t("movements.title")}</Heading>
      {movements.length === 0 ? (
        <AppText tone="quiet" className="py-3">
          {t("movements.empty")}
        </AppText>
      ) : (
        <View role="list">
          {movements.map((movement) => (
            <MovementRow key={movement.id} {...movement} />
          ))}
        </View>
      )}
    </View>
  );
}
