import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppText } from "@/src/components/ui/text/AppText";
import { FitText } from "@/src/components/ui/text/FitText";
import { useQuantityStep } from "@/src/hooks/data/products";
import type { Product } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { groupDigits } from "@/src/utils/money";

import { AdjustDialog } from "./AdjustDialog";
import { StockPills } from "./StockPills";

/** Never disabled or busy: every tap joins the queue, and the stored quantity decides. */
function StepButton({
  id,
  name,
  delta,
}: {
  id: string;
  name: string;
  delta: 1 | -1;
}): ReactElement {
  const step = useQuantityStep(delta);
  return (
    <AppButton
      look="plain"
      label={delta > 0 ? "+1" : "−1"}
      accessibleName={t(delta > 0 ? "products.addOne" : "products.removeOne")}
      onPress={() => step({ id, name })}
    />
  );
}

export function QuantityCard({ product }: { product: Product }): ReactElement {
  const [isAdjusting, setAdjusting] = useState(false);
  return (
    <View className="gap-2 rounded-control border border-edge px-4 py-3">
      <View className="min-h-5 flex-row items-center justify-center gap-2">
        <AppText size="caption" tone="quiet">
          {t("products.inStock")}
        </AppText>
        <StockPills product={product} />
      </View>
      <View className="flex-row items-center gap-2">
        <StepButton id={product.id} name={product.name} delta={-1} />
        <View testID="quantity" className="flex-1">
          <FitText fontSize={44}>{groupDigits(product.quantity)}</FitText>
        </View>
        <StepButton id={product.id} name={product.name} delta={1} />
      </View>
      {product.onOrder > 0 && (
        <AppText size="caption" tone="quiet" className="text-center">
          {t("orders.onOrder", { count: product.onOrder })}
        </AppText>
      )}
      <AppButton label={t("movements.adjust")} onPress={() => setAdjusting(true)} />
      {isAdjusting && <AdjustDialog product={product} onClose={() => setAdjusting(false)} />}
    </View>
  );
}
