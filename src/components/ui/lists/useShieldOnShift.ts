import { useLayoutEffect, useRef } from "react";

import { raiseTapShield } from "@/src/components/ui/screens/TapShield";
import type { PagedRows } from "@/src/hooks/data/usePagedRows";

/** Raises the tap shield when a write has put another row in some row's place. */
export function useShieldOnShift({ rows, filter }: PagedRows<{ id: string }>): void {
  const drawn = useRef({ rows, filter });
  useLayoutEffect(() => {
    const before = drawn.current;
    drawn.current = { rows, filter };
    const hasShifted = before.rows?.some(({ id }, index) => id !== rows?.[index]?.id);
    if (hasShifted && before.filter === filter) raiseTapShield();
  }, [rows, filter]);
}
