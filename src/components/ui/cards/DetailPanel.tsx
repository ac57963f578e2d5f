import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText, type AppTextProps } from "@/src/components/ui/text/AppText";
import { t } from "@/src/utils/i18n";

interface FactLook extends Pick<AppTextProps, "tone" | "size" | "weight" | "figures"> {
  /** Makes the fact a link. */
  onPress?(): void;
}

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | null, look?: FactLook];

// A header has two lines, which on a small phone hold about this much.
const LONGEST_IN_HEADER = 24;
const LINE = "flex-row flex-wrap content-center items-center justify-between gap-x-4";

/** A record's name, where the header may have had to cut it short. */
export function longName(name: string): Fact {
  return [t("common.name"), name.length > LONGEST_IN_HEADER ? name : null];
}

function FactLine({
  label,
  value,
  onPress,
  ...look
}: FactLook & { label: string; value: string | null }): ReactElement {
  const content = (
    <>
      <AppText tone="quiet" className="shrink">
        {label}
      </AppText>
      <AppText selectable={!onPress} weight="medium" className="ml-auto shrink" {...look}>
        {value}
        {onPress && <AppText aria-hidden>{"\u00a0›"}</AppText>}
      </AppText>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={`${value}, ${label}`}
      onPress={onPress}
      className={`${LINE} -my-2.5 min-h-target py-2.5 active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={LINE}>{content}</View>
  );
}

export function DetailPanel({ facts }: { facts: Fact[] }): ReactElement | null {
  const known = facts.filter(([, value]) => value !== null);
  if (known.length === 0) return null;
  return (
    <View className="gap-2 rounded-control bg-panel px-4 py-3">
      {known.map(([label, value, look]) => (
        <FactLine key={label} label={label} value={value} {...look} />
      ))}
    </View>
  );
}
