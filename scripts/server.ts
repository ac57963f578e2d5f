import { existsSync } from "node:fs";
import { createServer, type ServerResponse } from "node:http";

import sirv from "sirv";

const PORT = Number(process.env.PORT ?? 8090);
export const ORIGIN = `http://127.0.0.1:${PORT}`;

/** Or a browser would go on running an earlier build. The other files are named by their hashes. */
function setHeaders(response: ServerResponse, path: string): void {
  if (!path.includes(".")) response.setHeader("Cache-Control", "no-cache");
}

/** Serves the production web build at `ORIGIN`. Resolves to a function that stops it. */
export async function serveBuild(): Promise<() => void> {
  if (!existsSync("dist/web/index.html")) throw new Error("Run `npm run build:web` first.");
  const server = createServer(sirv("dist/web", { single: true, etag: true, setHeaders }));
  await new Promise<void>((listening, failed) => {
    server.once("error", failed).listen(PORT, "127.0.0.1", listening);
  });
  return () => server.close().closeAllConnections();
}
