import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from "react";

import { Problem } from "@/src/components/ui/feedback/Problem";
import { countCharacters } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";
import { textProblem } from "@/src/validations/fields";

// Ten times the longest field. A browser freezes for minutes while it lays out megabytes of text.
const LONGEST_SHOWN = 200_000;

function refusalOf(field: HTMLInputElement, text: string, limit?: number): string {
  if (limit === undefined) return t("invalid.hugePaste", { count: countCharacters(text) });
  const { value, selectionStart, selectionEnd } = field;
  const whole = value.slice(0, selectionStart ?? 0) + text + value.slice(selectionEnd ?? 0);
  return t("invalid.notPasted", { problem: textProblem(whole, limit) });
}

/** Refuses a huge paste before it reaches the field inside. With `limit`, it says by how much. */
export function PasteGuard({
  limit,
  children,
}: PropsWithChildren<{ limit?: number }>): ReactElement {
  const wrapper = useRef<HTMLDivElement>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  useEffect(() => {
    function check(event: InputEvent | ClipboardEvent): void {
      const text = ("data" in event ? event.data : event.clipboardData?.getData("text")) ?? "";
      const isHuge = text.length > LONGEST_SHOWN;
      if (isHuge) event.preventDefault();
      setRefusal(isHuge ? refusalOf(event.target as HTMLInputElement, text, limit) : null);
    }
    const listening = new AbortController();
    wrapper.current?.addEventListener("paste", check, listening);
    wrapper.current?.addEventListener("beforeinput", check, listening);
    return () => listening.abort();
  }, [limit]);

  return (
    <div ref={wrapper} className="contents">
      {children}
      <Problem message={refusal} />
    </div>
  );
}
