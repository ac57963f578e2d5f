import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "react-native-paper";

import { useLocked } from "@/src/hooks/ui/useLocked";
import { paperText } from "@/src/theme/paper";
import { scaledFontSize, useTextScale } from "@/src/theme/textScale";
import { colors, fontSizeOf, radii, sizes } from "@/src/theme/tokens";

const LOOKS = {
  primary: { buttonColor: colors.accent, textColor: colors.canvas },
  plain: { buttonColor: colors.panel, textColor: colors.ink },
  danger: { buttonColor: colors["accent-tint"], textColor: colors["accent-deep"] },
};

const LETTER_IN_EMS = 0.6;
// A dialog leaves a label the least room.
const AROUND_LABEL = 104;
const WIDEST_LABEL = 368;

/** Paper cuts a label that passes one line, so large text stops growing before it would. */
function useLabelSize(label: string): number {
  const room = Math.min(useWindowDimensions().width - AROUND_LABEL, WIDEST_LABEL);
  const designed = fontSizeOf("strong");
  const largest = Math.max(designed, room / (label.length * LETTER_IN_EMS));
  return scaledFontSize(Math.min(designed, largest / useTextScale()));
}

interface AppButtonProps {
  label: string;
  /** For a label that is a sign rather than words. */
  accessibleName?: string;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  onPress(): void;
}

export function AppButton({
  label,
  accessibleName = label,
  look = "primary",
  isBusy,
  grow,
  onPress,
}: AppButtonProps): ReactElement {
  const isLocked = useLocked();
  const fontSize = useLabelSize(label);
  return (
    <Button
      mode="contained"
      compact
      {...LOOKS[look]}
      accessibilityLabel={accessibleName}
      loading={isBusy}
      disabled={isLocked && !isBusy}
      onPress={() => onPress()}
      style={[styles.button, grow && styles.grow]}
      contentStyle={styles.content}
      labelStyle={[paperText("strong", "semibold"), styles.label, { fontSize }]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, minWidth: 72 },
  grow: { flexGrow: 1, minWidth: "48%" },
  content: { minHeight: sizes.control },
  label: { marginHorizontal: 16 },
});
