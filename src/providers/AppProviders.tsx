import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";
import { PaperProvider } from "react-native-paper";

import { KeyboardProvider } from "@/src/components/ui/screens/keyboard";
import { TapShield } from "@/src/components/ui/screens/TapShield";
import { cache } from "@/src/hooks/data/cache";
import { paperTheme } from "@/src/theme/paper";

/** Paper comes last: its dialogs are drawn where it stands, and need the others around them. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <QueryClientProvider client={cache}>
      <KeyboardProvider>
        <TapShield>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </TapShield>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
