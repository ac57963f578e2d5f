import type { ReactElement } from "react";

import { AppText } from "./AppText";

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} size="strong" weight="semibold" className="mt-2">
      {children}
    </AppText>
  );
}
