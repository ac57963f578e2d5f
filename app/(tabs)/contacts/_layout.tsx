import type { ReactElement } from "react";

import { TabStack } from "@/src/components/shell/TabStack";

export const unstable_settings = { anchor: "index" };

export default function ContactsStack(): ReactElement {
  return <TabStack path="/contacts" />;
}
