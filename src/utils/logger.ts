export type FailureSource = "storage" | "file" | "handOff" | "preferences" | "task";

// A message repeats what it failed on in quotes or braces, or as a link, an address or a path.
const OWNER_DATA_ONWARD = /(["“‘«`{]|\B'|\S*(\/(?!O\b)|[\\@]|\w:\S|\w\.[a-z]{2,4}\b)).*/gi;
const LONGEST_LINE = 300;

function describe(error: unknown): string {
  if (typeof error !== "object" || error === null) return typeof error;
  const { name, code, message, cause } = error as Error & { code?: string | number };
  const said = String(message).replace(OWNER_DATA_ONWARD, "…").slice(0, LONGEST_LINE);
  const own = `${name}${code ? ` (${code})` : ""}: ${said}`;
  return cause === undefined ? own : `${own} ← ${describe(cause)}`;
}

/** Puts the cause of a failure in the device's log, without anything that the owner typed. */
export function logFailure(source: FailureSource, error: unknown): void {
  console.warn(`[${source}] ${describe(error)}`);
}

/** For work that nothing waits for. Its failure is logged, and goes no further. */
export function inBackground(source: FailureSource, work: Promise<unknown>): void {
  work.catch((error: unknown) => logFailure(source, error));
}
