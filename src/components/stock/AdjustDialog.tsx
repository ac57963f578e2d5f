import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";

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

const reasonsFor = (direction: Direction): string[] =>
  t(`movements.reasons.${direction}`, { returnObjects: true });

function ReasonChip({
  reason,
  isChosen,
  onPress,
}: {
  reason: string;
  isChosen: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-target justify-center rounded-full px-4 active:opacity-60 ${isChosen ? "bg-accent-tint" : "bg-panel"}`}
    >
      <AppText size="caption" weight="medium" tone={isChosen ? "danger" : "ink"}>
        {reason}
      </AppText>
    </Pressable>
  );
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
        {after === null ? "…" : groupDigits(after).replace("-", "−")}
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
    defaultValues: { direction: "add", amount: "", reason: "" },
  });
  const { control, setValue, getValues } = form;
  const [direction, amount, reason] = useWatch({
    control,
    name: ["direction", "amount", "reason"],
  });

  function turn(to: Direction = direction): void {
    if (to === direction) return;
    setValue("direction", to);
    // "Received" would be a wrong reason for a removal.
    if (reasonsFor(direction).includes(reason ?? "")) setValue("reason", "");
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
      inputOf={(input) => ({ delta: signed(input.direction, input.amount), reason: input.reason })}
      onSaved={onClose}
      onCancel={onClose}
    >
      {() => (
        <>
          <Segments
            values={DIRECTIONS}
            labelOf={(value) => t(`movements.${value}`)}
            selected={direction}
            onSelect={select}
          />
          <TextField
            autoFocus
            control={control}
            name="amount"
            kind="count"
            label={t("movements.amount")}
            onChangeText={(text) => turn(splitSign(text).direction)}
          />
          <TextField optional control={control} name="reason" label={t("movements.reason")} />
          <View className="flex-row flex-wrap gap-2">
            {reasonsFor(direction).map((quick) => (
              <ReasonChip
                key={quick}
                reason={quick}
                isChosen={quick === reason}
                onPress={() => setValue("reason", quick, { shouldValidate: true })}
              />
            ))}
          </View>
          <Preview quantity={product.quantity} direction={direction} amount={amount ?? ""} />
        </>
      )}
    </DialogForm>
  );
}

export function AdjustDialog(props: AdjustProps): ReactElement {
  const write = useAdjustment(props.product.id);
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
