import { useState, type ReactElement } from "react";
import { Keyboard, Pressable } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";

import { FieldFrame, type FieldLabel } from "./FieldFrame";

interface PickerFieldProps extends FieldLabel {
  chosen: string;
  problem?: string;
  /** Draws the picker while it is open. */
  children(close: () => void): ReactElement;
}

export function PickerField({ chosen, children, ...frame }: PickerFieldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={frame.label}
        accessibilityValue={{ text: chosen }}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className="min-h-control flex-row items-center gap-2 rounded-control border border-hairline py-2 pl-4 pr-3 active:bg-panel"
      >
        <AppText className="flex-1">{chosen}</AppText>
        <Glyph name="chevron-down" color="quiet" />
      </Pressable>
      {isOpen && children(() => setOpen(false))}
    </FieldFrame>
  );
}
