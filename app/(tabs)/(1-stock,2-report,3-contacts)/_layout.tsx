// These three tabs share the screens in this folder, and each opens them on a stack of its own.
// They are numbered because a link from outside opens on the first in alphabetical order.
export { ScreenStack as default } from "@/src/components/shell/ScreenStack";

export const unstable_settings = {
  "1-stock": { anchor: "index" },
  "2-report": { anchor: "report/index" },
  "3-contacts": { anchor: "contacts/index" },
};
