import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { describeFailure } from "@/src/utils/errors";

/** Says what went wrong, also to a screen reader. */
export function Problem({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <AppText role="alert" size="caption" weight="medium" tone="danger">
      {message}
    </AppText>
  );
}

interface FailureProps {
  error?: Error | null;
  /** What to say of a failure that is no refusal, in place of "Could not save". */
  otherwise?: string;
}

export function Failure({ error, otherwise }: FailureProps): ReactElement {
  return <Problem message={error && describeFailure(error, otherwise)} />;
}
