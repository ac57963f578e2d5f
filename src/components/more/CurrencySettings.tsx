import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { FieldFrame } from "@/src/components/ui/fields/FieldFrame";
import { Segments } from "@/src/components/ui/fields/Segments";
import { TextField } from "@/src/components/ui/fields/TextField";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useCurrency, useCurrencySave } from "@/src/hooks/data/settings";
import { Locked } from "@/src/hooks/ui/useLocked";
import type { Currency, DecimalsQuestion } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { currencySchema, MAX_DECIMALS } from "@/src/validations/settings";

import { DecimalsDialog } from "./DecimalsDialog";

const PLACES = Array.from({ length: MAX_DECIMALS + 1 }, (_, places) => String(places));

function CurrencyForm(): ReactElement {
  const stored = useCurrency();
  const form = useForm({ resolver: zodResolver(currencySchema), values: stored });
  const { field } = useController({ control: form.control, name: "decimals" });
  const { isDirty } = useFormState({ control: form.control });
  const [question, setQuestion] = useState<DecimalsQuestion | null>(null);
  const { run, isBusy, error } = useCurrencySave();

  function settle(currency: Currency): void {
    setQuestion(null);
    form.reset(currency);
  }

  const save = form.handleSubmit((currency) => {
    Keyboard.dismiss();
    run(currency, (asked) => (asked ? setQuestion(asked) : settle(currency)));
  });

  return (
    <Locked value={isBusy}>
      <View className="gap-3">
        <Heading>{t("settings.title")}</Heading>
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField
              control={form.control}
              name="currencySymbol"
              kind="code"
              label={t("settings.currencySymbol")}
              onSubmit={save}
            />
          </View>
          {/* Here it moves nothing under the finger, and neither keyboard nor tab bar hides it. */}
          {isDirty && (
            <View className="gap-1">
              <AppText aria-live="polite" size="caption" weight="semibold" tone="caution">
                {t("settings.unsaved")}
              </AppText>
              <AppButton label={t("common.save")} isBusy={isBusy} onPress={save} />
            </View>
          )}
        </View>
        <Failure error={isDirty ? error : null} />
        <FieldFrame label={t("settings.decimals")}>
          <View role="group" aria-label={t("settings.decimals")}>
            <Segments
              values={PLACES}
              labelOf={String}
              selected={String(field.value)}
              onSelect={(places) => field.onChange(Number(places))}
            />
          </View>
        </FieldFrame>
        {question && (
          <DecimalsDialog
            question={question}
            onAnswered={() => settle(question.after)}
            onCancel={() => {
              setQuestion(null);
              field.onChange(stored.decimals);
            }}
          />
        )}
      </View>
    </Locked>
  );
}

/** Starts afresh on each visit, so that a choice that was never saved cannot pass for the setting. */
export function CurrencySettings(): ReactElement {
  return <CurrencyForm key={String(useIsFocused())} />;
}
