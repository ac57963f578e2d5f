import { memo, useCallback, type ReactElement } from "react";
import type { ListRenderItem } from "react-native";

import { PagedList } from "@/src/components/ui/lists/PagedList";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useProductList } from "@/src/hooks/data/products";
import { useCurrency } from "@/src/hooks/data/settings";
import { useOpenInTab } from "@/src/hooks/ui/navigation";
import type { ProductFilter, ProductSummary } from "@/src/types/product";
import type { Currency } from "@/src/types/settings";
import { formatMoney, groupDigits } from "@/src/utils/money";
import { isLow, lineValue } from "@/src/utils/stock";

import { LowPill } from "./LowPill";

interface ProductRowProps {
  product: ProductSummary;
  currency: Currency;
  showsCategory: boolean;
  onOpen(id: string): void;
}

const ProductRow = memo(function ProductRow({
  product,
  currency,
  showsCategory,
  onOpen,
}: ProductRowProps): ReactElement {
  const stock = `${groupDigits(product.quantity)} × ${formatMoney(product.unitPriceMinor, currency)}`;
  return (
    <RowCard
      title={product.name}
      pill={isLow(product) && <LowPill />}
      detail={showsCategory ? `${product.categoryName}\n${stock}` : stock}
      value={formatMoney(lineValue(product), currency)}
      onPress={() => onOpen(product.id)}
    />
  );
});

interface ProductListProps {
  filter: ProductFilter;
  empty: ReactElement;
  header?: ReactElement;
}

export function ProductList({ filter, empty, header }: ProductListProps): ReactElement {
  const list = useProductList(filter);
  const currency = useCurrency();
  const open = useOpenInTab("product");
  const showsCategory = filter.kind !== "category";
  const renderItem = useCallback<ListRenderItem<ProductSummary>>(
    ({ item }) => (
      <ProductRow product={item} currency={currency} showsCategory={showsCategory} onOpen={open} />
    ),
    [currency, showsCategory, open],
  );
  return <PagedList list={list} renderItem={renderItem} empty={empty} header={header} />;
}
