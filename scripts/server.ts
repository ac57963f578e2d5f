import { existsSync } from "node:fs";
import { createServer } from "node:http";

import sirv from "sirv";

const PORT = Number(process.env.PORT ?? 8090);
export const ORIGIN = `http://127.0.0.1:${PORT}`;

/** Serves the production web build at `ORIGIN`. Resolves to a function that stops it. */
export async function serveBuild(): Promise<() => void> {
  if (!existsSync("dist/web/index.html")) throw new Error("Run `npm run build:web` first.");
  const server = createServer(sirv("dist/web", { single: true, etag: true }));
  await new Promise<void>((listening, failed) => {
    server.once("error", failed).listen(PORT, "127.0.0.1", listening);
  });
  return () => server.close().closeAllConnections();
}
