import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SegmentedButtons } from "react-native-paper";

import { useLocked } from "@/src/hooks/ui/useLocked";
import { paperText } from "@/src/theme/paper";
import { colors, sizes } from "@/src/theme/tokens";

interface SegmentsProps<Value extends string> {
  values: readonly Value[];
  labelOf(value: NoInfer<Value>): string;
  selected?: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  values,
  labelOf,
  selected,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const disabled = useLocked();
  const buttons = values.map((value) => ({
    value,
    disabled,
    label: labelOf(value),
    uncheckedColor: colors.quiet,
    style: [styles.segment, { minWidth: `${88 / values.length}%` as const }],
    labelStyle: [paperText("body", value === selected ? "semibold" : "medium"), styles.label],
  }));
  return (
    <View className="rounded-control border border-edge p-[3px]">
      <SegmentedButtons
        value={selected ?? ("" as Value)}
        onValueChange={onSelect}
        buttons={buttons}
        theme={THEME}
        style={styles.row}
      />
    </View>
  );
}

const RADIUS = 6;
// Paper rounds a segment by five times the roundness.
const THEME = { roundness: RADIUS / 5 };
// Paper pads a label by 9 above and below, and by 16 at each side.
const LABEL_HEIGHT = sizes.target - 2 * 9;

const styles = StyleSheet.create({
  // Large text takes a second row rather than being cut.
  row: { flexWrap: "wrap" },
  segment: {
    flex: 0,
    flexBasis: "auto",
    flexGrow: 1,
    borderWidth: 0,
    overflow: "hidden",
    // Paper squares the inner corners one by one.
    borderRadius: RADIUS,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  label: { paddingVertical: (LABEL_HEIGHT - 20) / 2 },
});
