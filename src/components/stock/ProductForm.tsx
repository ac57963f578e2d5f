import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ComponentProps, type ComponentType, type ReactElement } from "react";
import { useController, useForm, useWatch, type Control } from "react-hook-form";

import { DetailPanel } from "@/src/components/ui/cards/DetailPanel";
import type { FieldLabel } from "@/src/components/ui/fields/FieldFrame";
import { PickerField } from "@/src/components/ui/fields/PickerField";
import { TextField } from "@/src/components/ui/fields/TextField";
import { FormScreen } from "@/src/components/ui/screens/FormScreen";
import { useCurrency } from "@/src/hooks/data/settings";
import type { Write } from "@/src/hooks/data/useWrite";
import type { Product, ProductInput, ProductSave } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { formatAsTyped, formatMoney } from "@/src/utils/money";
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

interface ProductFormProps {
  /** What the fields start with. With an `id`, it is the product to edit. */
  preset: Partial<Product>;
  write: Write<ProductSave>;
}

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
  const format = useCurrency();
  const typed = useWatch({ control, name: ["quantity", "unitPriceMinor"] });
  const [quantity, price] = [readCount(typed[0] ?? ""), readPrice(typed[1] ?? "", format)];
  const value =
    "value" in quantity && "value" in price
      ? formatMoney(lineValue({ quantity: quantity.value, unitPriceMinor: price.value }), format)
      : "–";
  return <DetailPanel facts={[[t("products.stockValue"), value]]} />;
}

function startingValues(preset: Partial<Product>, decimals: number): ProductFormValues {
  const typed = (minor: number | null = null): string =>
    minor === null ? "" : formatAsTyped(minor, decimals);
  return {
    name: preset.name ?? "",
    categoryId: preset.categoryId ?? null,
    sku: preset.sku ?? "",
    quantity: String(preset.quantity ?? ""),
    unitPriceMinor: typed(preset.unitPriceMinor),
    costMinor: typed(preset.costMinor),
    lowStockLevel: String(preset.lowStockLevel ?? ""),
    supplierId: preset.supplierId ?? null,
    description: preset.description ?? "",
  };
}

export function ProductForm({ preset, write }: ProductFormProps): ReactElement {
  const { id } = preset;
  const format = useCurrency();
  const form = useForm({
    resolver: zodResolver(productFormSchema(format)),
    defaultValues: startingValues(preset, format.decimals),
  });
  const { control } = form;
  const [categoryName, setCategoryName] = useState(preset.categoryName);
  const [supplierName, setSupplierName] = useState(preset.supplierName);

  return (
    <FormScreen
      title={t(id ? "products.editTitle" : "products.newTitle")}
      form={form}
      write={write}
      inputOf={(all, edited) => ({
        id,
        fields: id ? edited : all,
        newCategory: all.categoryId === NEW_CATEGORY ? categoryName : undefined,
      })}
    >
      <TextField autoFocus={!id} control={control} name="name" label={t("common.name")} />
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
