import type { ReactElement } from "react";

import { Failure } from "@/src/components/ui/feedback/Problem";
import { Progress } from "@/src/components/ui/feedback/Progress";
import type { WriteState } from "@/src/hooks/data/useWrite";

interface JobStateProps {
  job: WriteState;
  doing: string;
  failed: string;
}

/** Progress while a long job runs, and why it failed if it did. */
export function JobState({ job, doing, failed }: JobStateProps): ReactElement {
  return job.isBusy ? <Progress label={doing} /> : <Failure error={job.error} otherwise={failed} />;
}
