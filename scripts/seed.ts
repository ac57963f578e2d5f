// Fills a Chromium profile with a shop. See docs/benchmark.md.
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { addCatalogue } from "./catalogue";
import { selectAll, openMemoryFile } from "./memoryConnection";
import { installDatabase, openProfile } from "./profile";
import { ORIGIN, serveBuild } from "./server";
import { addNotes, addProducts, buildShop } from "./shop";

const USAGE =
  "npm run seed -- --profile DIR [--products N | --catalogue FILE] [--notes N] [--seed S]";

function wholeNumber(option: string, text: string): number {
  if (/^\d{1,7}$/.test(text)) return Number(text);
  throw new Error(`--${option} takes a whole number of up to 7 digits, not "${text}"`);
}

async function serveUnlessServed(): Promise<() => void> {
  return serveBuild().catch((error: NodeJS.ErrnoException) => {
    if (error.code === "EADDRINUSE") return () => {};
    throw error;
  });
}

async function main(): Promise<void> {
  const text = { type: "string" } as const;
  const { values } = parseArgs({
    options: { profile: text, catalogue: text, products: text, notes: text, seed: text },
  });
  if (!values.profile || (values.catalogue && values.products)) throw new Error(`Usage: ${USAGE}`);
  const seed = wholeNumber("seed", values.seed ?? "1");
  const products = wholeNumber("products", values.products ?? "0");
  const notes = wholeNumber("notes", values.notes ?? "0");

  const bytes = await buildShop(async (repository) => {
    const toCheck = values.catalogue
      ? await addCatalogue(repository, readFileSync(values.catalogue))
      : [];
    for (const line of toCheck) console.warn(line);
    await addProducts(repository, products, seed);
    await addNotes(repository, notes, seed);
  });

  const stopServer = await serveUnlessServed();
  const context = await openProfile(values.profile);
  try {
    await installDatabase(context, bytes);
  } finally {
    await context.close();
    stopServer();
  }
  const [totals] = selectAll<{ products: number; units: number }>(
    await openMemoryFile(bytes),
    "SELECT count(*) AS products, total(quantity) AS units FROM products",
  );
  console.log(
    `${totals?.products} products, ${totals?.units} units and ${notes} notes, for ${ORIGIN}`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
