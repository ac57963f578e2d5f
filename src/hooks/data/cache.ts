import {
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import { withdrawFailure } from "@/src/stores/toast";
import { Refusal, StorageError } from "@/src/utils/errors";
import { inBackground, logFailure } from "@/src/utils/logger";

export const recordKey = (entity: string, id?: unknown): QueryKey => [entity, "record", id];
export const listKey = (entity: string, filter: unknown): QueryKey => [entity, "list", filter];

/** A refusal is no failure, and the database has logged its own. */
function onError(error: Error): void {
  if (!(error instanceof Refusal || error instanceof StorageError)) logFailure("task", error);
}

// The default, a timer, would put every result a task later.
notifyManager.setScheduler(queueMicrotask);

export const cache = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    // Data only changes through our own writes, and is held only while a screen has it.
    queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

async function readAgain(query: Query): Promise<void> {
  if (query.state.fetchStatus === "fetching") {
    // It may be older than the commit. Cancelling it would freeze the screen during quick taps.
    await Promise.allSettled([query.promise]);
  }
  await cache.invalidateQueries({ predicate: (each) => each === query }, { cancelRefetch: false });
}

// The one refresh rule: the screen in front reads again now, and a covered one when it is shown.
repository.onCommit(() => {
  withdrawFailure();
  const queries = cache.getQueryCache().getAll();
  for (const query of queries) query.invalidate();
  // Newest first: those are the reads that the owner is waiting for.
  for (const query of queries.reverse()) inBackground("task", readAgain(query));
});
