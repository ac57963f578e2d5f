import { useState, type ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { useLocked } from "@/src/hooks/ui/useLocked";
import { useTextColumn } from "@/src/hooks/ui/useTextColumn";

import { FieldFrame, type FieldLabel } from "./FieldFrame";

interface PickerFieldProps extends FieldLabel {
  chosen: string;
  problem?: string;
  /** Outside a form, the label stands in the row itself, with any `detail` under it. */
  isInline?: boolean;
  detail?: string;
  /** Draws the picker while it is open. */
  children(close: () => void): ReactElement;
}

export function PickerField({
  chosen,
  isInline,
  detail,
  children,
  ...frame
}: PickerFieldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const column = useTextColumn(88);
  return (
    <FieldFrame {...frame} label={isInline ? undefined : frame.label}>
      <Pressable
        role="button"
        aria-label={frame.label}
        disabled={useLocked()}
        accessibilityValue={{ text: chosen }}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={`min-h-control flex-row items-center gap-2 rounded-control border py-2 pl-4 pr-3 active:bg-panel ${frame.problem ? "border-accent-deep" : "border-edge"}`}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          {isInline && (
            <View style={column}>
              <AppText {...(detail === undefined ? { tone: "quiet" } : { weight: "semibold" })}>
                {frame.label}
              </AppText>
              {detail ? (
                <AppText size="caption" tone="quiet" numberOfLines={2}>
                  {detail}
                </AppText>
              ) : null}
            </View>
          )}
          <AppText
            weight={isInline && detail === undefined ? "semibold" : "regular"}
            className="shrink"
          >
            {chosen}
          </AppText>
        </View>
        <Glyph name="chevron-down" color="quiet" />
      </Pressable>
      {isOpen && children(() => setOpen(false))}
    </FieldFrame>
  );
}
