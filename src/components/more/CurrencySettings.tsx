import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { FieldFrame } from "@/src/components/ui/fields/FieldFrame";
import { Segments } from "@/src/components/ui/fields/Segments";
import { TextField } from "@/src/components/ui/fields/TextField";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useCurrency, useCurrencySave, useDecimalsCheck } from "@/src/hooks/data/settings";
import { Locked } from "@/src/hooks/ui/useLocked";
import { showToast } from "@/src/stores/toast";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { currencySchema, MAX_DECIMALS } from "@/src/validations/settings";

const PLACES = Array.from({ length: MAX_DECIMALS + 1 }, (_, places) => String(places));

export function CurrencySettings(): ReactElement {
  const stored = useCurrency();
  const form = useForm({ resolver: zodResolver(currencySchema), values: stored });
  const { field } = useController({ control: form.control, name: "decimals" });
  const { isDirty } = useFormState({ control: form.control });
  const [pending, setPending] = useState<{ currency: Currency; warning: string } | null>(null);

  const check = useDecimalsCheck();
  const write = useCurrencySave();

  function apply(currency: Currency): void {
    write.run(currency, () => {
      setPending(null);
      showToast(t("settings.saved"));
    });
  }

  const save = form.handleSubmit((currency) => {
    Keyboard.dismiss();
    check.run(currency, (warning) =>
      warning ? setPending({ currency, warning }) : apply(currency),
    );
  });

  function cancel(): void {
    setPending(null);
    field.onChange(stored.decimals);
  }

  return (
    <Locked value={write.isBusy}>
      <View className="gap-3">
        <Heading>{t("settings.title")}</Heading>
        <TextField
          control={form.control}
          name="currencySymbol"
          kind="code"
          label={t("settings.currencySymbol")}
        />
        <FieldFrame label={t("settings.decimals")}>
          <View role="group" aria-label={t("settings.decimals")}>
            <Segments
              values={PLACES}
              labelOf={String}
              selected={String(field.value)}
              onSelect={(places) => field.onChange(Number(places))}
            />
          </View>
          <AppText size="caption" tone="quiet">
            {t("settings.decimalsHint")}
          </AppText>
        </FieldFrame>
        <Failure error={pending ? null : (check.error ?? write.error)} />
        <AppButton
          look={isDirty ? "primary" : "plain"}
          label={t("common.save")}
          isBusy={write.isBusy}
          onPress={save}
        />
        {pending && (
          <ConfirmDialog
            title={t("settings.decimalsTitle")}
            message={pending.warning}
            confirmLabel={t("settings.change")}
            write={write}
            onConfirm={() => apply(pending.currency)}
            onCancel={cancel}
          />
        )}
      </View>
    </Locked>
  );
}
