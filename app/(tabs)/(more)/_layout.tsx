export { ScreenStack as default } from "@/src/components/shell/ScreenStack";

export const unstable_settings = { anchor: "more" };
