import type { ReactElement } from "react";
import { View } from "react-native";

import { PagedList } from "@/src/components/ui/lists/PagedList";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { toProduct } from "@/src/hooks/data/ahead";
import { useProductList, useQuantityStep } from "@/src/hooks/data/products";
import { useCurrency } from "@/src/hooks/data/settings";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useToastClearance } from "@/src/hooks/ui/useToastClearance";
import type { ProductFilter, ProductSummary } from "@/src/types/product";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";
import { formatMoney, groupDigits } from "@/src/utils/money";
import { lineValue } from "@/src/utils/stock";

import { SellOneButton } from "./SellOneButton";
import { StockPills } from "./StockPills";

interface ProductRowProps {
  product: ProductSummary;
  currency: Currency;
  showsCategory: boolean;
  onOpen(id: string): void;
  onSell?(product: ProductSummary): void;
}

function ProductRow({
  product,
  currency,
  showsCategory,
  onOpen,
  onSell,
}: ProductRowProps): ReactElement {
  const price = formatMoney(product.unitPriceMinor, currency);
  const onOrder = product.onOrder > 0 && t("orders.onOrder", { count: product.onOrder });
  return (
    <RowCard
      title={product.name}
      pills={<StockPills product={product} />}
      detail={dotted(product.sku, price, showsCategory && product.categoryName, onOrder)}
      figure={groupDigits(product.quantity)}
      value={formatMoney(lineValue(product), currency)}
      control={onSell && <SellOneButton name={product.name} onSell={() => onSell(product)} />}
      onPress={() => onOpen(product.id)}
    />
  );
}

interface ProductListProps {
  filter: ProductFilter;
  empty: ReactElement;
  header?: ReactElement;
  showsSaved?: boolean;
  onSavedHidden?(): void;
}

export function ProductList({ filter, ...frame }: ProductListProps): ReactElement {
  const list = useProductList(filter);
  const currency = useCurrency();
  const open = useOpen();
  const openProduct = (id: string): void => open(...toProduct(id));
  const showsCategory = filter.kind !== "category";
  const sells = filter.kind === "search";
  const sellOne = useQuantityStep(-1);
  const toastClearance = useToastClearance();
  return (
    // Where rows sell, the list ends above the toast, so that Undo never takes the place of a −1.
    <View className="flex-1" style={sells && { marginBottom: toastClearance }}>
      <PagedList
        {...frame}
        list={list}
        renderItem={({ item }) => (
          <ProductRow
            product={item}
            currency={currency}
            showsCategory={showsCategory}
            onOpen={openProduct}
            onSell={sells ? sellOne : undefined}
          />
        )}
      />
    </View>
  );
}
