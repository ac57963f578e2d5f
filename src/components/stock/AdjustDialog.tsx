import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { KindChips } from "@/src/components/history/KindChips";
import { AppDialog } from "@/src/components/ui/dialogs/AppDialog";
import { DialogForm } from "@/src/components/ui/dialogs/DialogForm";
import { Segments } from "@/src/components/ui/fields/Segments";
import { TextField } from "@/src/components/ui/fields/TextField";
import { AppText } from "@/src/components/ui/text/AppText";
import { useAdjustment } from "@/src/hooks/data/products";
import type { Product } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { groupDigits } from "@/src/utils/money";
import {
  adjustmentFormSchema,
  DIRECTIONS,
  KINDS_BY_DIRECTION,
  quantityProblem,
  readAmount,
  signed,
  splitSign,
  type Direction,
} from "@/src/validations/movement";

interface AdjustProps {
  product: Product;
  onClose(): void;
}

function Preview({
  quantity,
  direction,
  amount,
}: {
  quantity: number;
  direction: Direction;
  amount: string;
}): ReactElement {
  const read = readAmount(amount);
  const after = "value" in read ? quantity + signed(direction, read.value) : null;
  return (
    <AppText className="text-center">
      {`${groupDigits(quantity)} → `}
      <AppText weight="bold" tone={after !== null && quantityProblem(after) ? "danger" : "ink"}>
        {after === null ? "…" : groupDigits(after)}
      </AppText>
    </AppText>
  );
}

function AdjustForm({
  product,
  write,
  onClose,
}: AdjustProps & { write: ReturnType<typeof useAdjustment> }): ReactElement {
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: { direction: "add", kind: "received", amount: "", reason: "" },
  });
  const { control, setValue, getValues } = form;
  const [direction, kind, amount] = useWatch({ control, name: ["direction", "kind", "amount"] });

  function turn(to: Direction): void {
    const kinds = KINDS_BY_DIRECTION[to];
    setValue("direction", to);
    setValue("kind", kinds.find((each) => each === kind) ?? kinds[0]);
  }

  function followSign(typed: string): void {
    const hadSign = splitSign(amount ?? "").direction !== undefined;
    turn(splitSign(typed).direction ?? (hadSign ? "add" : direction));
  }

  function select(to: Direction): void {
    turn(to);
    // A typed sign must not contradict the switch.
    setValue("amount", splitSign(getValues("amount") ?? "").amount);
    form.clearErrors("amount");
  }

  return (
    <DialogForm
      form={form}
      write={write}
      inputOf={(input) => ({
        delta: signed(input.direction, input.amount),
        kind: input.kind,
        reason: input.reason,
      })}
      onSaved={onClose}
      onCancel={onClose}
    >
      {() => (
        <>
          {/* First, so that it stays in view above the keyboard of a small phone. */}
          <TextField
            autoFocus
            control={control}
            name="amount"
            kind="count"
            label={t("movements.amount")}
            onChangeText={followSign}
          />
          <Segments
            values={DIRECTIONS}
            labelOf={(value) => t(`movements.${value}`)}
            selected={direction}
            onSelect={select}
          />
          <Preview quantity={product.quantity} direction={direction} amount={amount ?? ""} />
          <KindChips
            kinds={KINDS_BY_DIRECTION[direction]}
            chosen={kind}
            onChoose={(choice) => setValue("kind", choice)}
          />
          {kind === "received" && product.onOrder > 0 && (
            <AppText size="caption" tone="quiet">
              {t("orders.staysOnOrder", { count: product.onOrder })}
            </AppText>
          )}
          <TextField optional control={control} name="reason" label={t("movements.reason")} />
        </>
      )}
    </DialogForm>
  );
}

export function AdjustDialog(props: AdjustProps): ReactElement {
  const write = useAdjustment(props.product);
  return (
    <AppDialog
      isBusy={write.isBusy}
      holdsInput
      title={t("movements.adjustTitle", { name: props.product.name })}
      onDismiss={props.onClose}
    >
      <AdjustForm {...props} write={write} />
    </AppDialog>
  );
}
