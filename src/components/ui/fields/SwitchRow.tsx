import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { useLocked } from "@/src/hooks/ui/useLocked";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a target of full size on every platform. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={useLocked()}
      onPress={() => onChange(!isOn)}
      className="min-h-control flex-row items-center gap-3 rounded-control border border-edge px-4 py-2 active:bg-panel"
    >
      <AppText className="flex-1">{label}</AppText>
      <View
        className={`w-12 rounded-full p-0.5 ${isOn ? "items-end bg-accent" : "items-start bg-quiet"}`}
      >
        <View className="h-6 w-6 rounded-full bg-canvas" />
      </View>
    </Pressable>
  );
}
