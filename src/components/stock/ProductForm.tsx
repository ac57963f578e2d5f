import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ComponentProps, type ComponentType, type ReactElement } from "react";
import { useController, useForm, useWatch, type Control } from "react-hook-form";

import { DetailPanel } from "@/src/components/ui/cards/DetailPanel";
import type { FieldLabel } from "@/src/components/ui/fields/FieldFrame";
import { PickerField } from "@/src/components/ui/fields/PickerField";
import { TextField } from "@/src/components/ui/fields/TextField";
import { FormScreen } from "@/src/components/ui/screens/FormScreen";
import { useProductSave } from "@/src/hooks/data/products";
import { usePriceFormat } from "@/src/hooks/data/settings";
import type { Category } from "@/src/types/category";
import type { Product, ProductInput } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { formatDecimal, formatMoney } from "@/src/utils/money";
import { lineValue } from "@/src/utils/stock";
import {
  productFormSchema,
  readCount,
  readPrice,
  type ProductFormValues,
} from "@/src/validations/product";

import { CategoryPicker } from "./CategoryPicker";
import { SupplierPicker } from "./SupplierPicker";

type ProductControl = Control<ProductFormValues, unknown, ProductInput>;
type PickerProps = Pick<ComponentProps<typeof CategoryPicker>, "chosenId" | "onChoose" | "onClose">;

/** A product to edit, or the category that a new one starts in. */
type ProductFormProps =
  { product: Product; category?: undefined } | { product?: undefined; category: Category };

// Stands in the form for a category that has been named in the picker, and is not stored yet.
const NEW_CATEGORY = "new";

interface LinkFieldProps extends FieldLabel {
  control: ProductControl;
  name: "categoryId" | "supplierId";
  chosen?: string | null;
  onChosen(name?: string): void;
  Picker: ComponentType<PickerProps>;
}

function LinkField({
  control,
  name,
  chosen,
  onChosen,
  Picker,
  ...label
}: LinkFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField {...label} chosen={chosen ?? t("common.none")} problem={fieldState.error?.message}>
      {(close) => (
        <Picker
          chosenId={field.value}
          onClose={close}
          onChoose={(option) => {
            field.onChange(option && (option.id ?? NEW_CATEGORY));
            onChosen(option?.name);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

function CreatingCategoryPicker(props: PickerProps): ReactElement {
  return <CategoryPicker canCreate {...props} />;
}

function ValuePreview({ control }: { control: ProductControl }): ReactElement {
  const format = usePriceFormat();
  const typed = useWatch({ control, name: ["quantity", "unitPriceMinor"] });
  const [quantity, price] = [readCount(typed[0] ?? ""), readPrice(typed[1] ?? "", format)];
  const value =
    "value" in quantity && "value" in price
      ? formatMoney(lineValue({ quantity: quantity.value, unitPriceMinor: price.value }), format)
      : "–";
  return <DetailPanel facts={[[t("products.stockValue"), value]]} />;
}

function startingValues(
  { product, category }: ProductFormProps,
  decimals: number,
): ProductFormValues {
  const typed = (minor: number | null = null): string =>
    minor === null ? "" : formatDecimal(minor, decimals);
  return {
    name: product?.name ?? "",
    categoryId: product ? product.categoryId : category.id,
    sku: product?.sku ?? "",
    quantity: String(product?.quantity ?? ""),
    unitPriceMinor: typed(product?.unitPriceMinor),
    costMinor: typed(product?.costMinor),
    lowStockLevel: String(product?.lowStockLevel ?? ""),
    supplierId: product?.supplierId ?? null,
    description: product?.description ?? "",
  };
}

export function ProductForm(props: ProductFormProps): ReactElement {
  const { product, category } = props;
  const format = usePriceFormat();
  const form = useForm({
    resolver: zodResolver(productFormSchema(format)),
    defaultValues: startingValues(props, format.decimals),
  });
  const { control } = form;
  const [categoryName, setCategoryName] = useState(product?.categoryName ?? category?.name);
  const [supplierName, setSupplierName] = useState(product?.supplierName);

  return (
    <FormScreen
      title={t(product ? "products.editTitle" : "products.newTitle")}
      form={form}
      write={useProductSave()}
      inputOf={(all, edited) => ({
        id: product?.id,
        fields: product ? edited : all,
        newCategory: all.categoryId === NEW_CATEGORY ? categoryName : undefined,
      })}
    >
      <TextField autoFocus={!product} control={control} name="name" label={t("common.name")} />
      <LinkField
        control={control}
        name="categoryId"
        label={t("products.category")}
        chosen={categoryName}
        onChosen={setCategoryName}
        Picker={CreatingCategoryPicker}
      />
      <TextField optional control={control} name="sku" kind="code" label={t("products.sku")} />
      <TextField control={control} name="quantity" kind="count" label={t("products.quantity")} />
      <TextField
        control={control}
        name="unitPriceMinor"
        kind="price"
        label={t("products.unitPrice")}
      />
      <ValuePreview control={control} />
      <TextField
        optional
        control={control}
        name="costMinor"
        kind="price"
        label={t("products.cost")}
      />
      <TextField
        optional
        control={control}
        name="lowStockLevel"
        kind="count"
        label={t("products.lowStockLevel")}
      />
      <LinkField
        optional
        control={control}
        name="supplierId"
        label={t("products.supplier")}
        chosen={supplierName}
        onChosen={setSupplierName}
        Picker={SupplierPicker}
      />
      <TextField
        optional
        control={control}
        name="description"
        kind="paragraph"
        label={t("products.description")}
      />
    </FormScreen>
  );
}
