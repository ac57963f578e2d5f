// Names and SKUs that release 1.0 told apart may now have one key. One record then holds that key,
// and the others keep a twin key until they are renamed or the key falls free.
import { skuKey, sortKey, twinKey, uniqueKey } from "@/src/utils/fold";
import { phoneForms } from "@/src/utils/phone";
import { searchText } from "@/src/utils/search";

import type { Connection } from "../../connection";
import { rederive } from "../rederive";

/** A key that changes starts as a twin key, with which no other can collide. */
function nextKey(stored: string | null, text: string, keyOf: (text: string) => string): string {
  const key = keyOf(text);
  return key === stored ? key : twinKey(key, text);
}

function settleTwins(table: string, key: string): string {
  const passOn = `BEGIN
    UPDATE ${table} SET ${key} = OLD.${key} WHERE seq = (
      SELECT seq FROM ${table}
      WHERE ${key} > OLD.${key} || char(10) AND ${key} < OLD.${key} || char(11) LIMIT 1);
  END`;
  return `
    UPDATE OR IGNORE ${table} SET ${key} = substr(${key}, 1, instr(${key}, char(10)) - 1)
    WHERE instr(${key}, char(10));
    CREATE TRIGGER ${key}_after_delete AFTER DELETE ON ${table} ${passOn};
    CREATE TRIGGER ${key}_after_update AFTER UPDATE OF ${key} ON ${table}
    WHEN NEW.${key} IS NOT OLD.${key} ${passOn};`;
}

export async function rebuildKeys(connection: Connection): Promise<void> {
  await rederive<{ name: string; name_key: string }>(connection, {
    table: "categories",
    sources: ["name", "name_key"],
    derive: ({ name, name_key }) => ({
      name_key: nextKey(name_key, name, uniqueKey),
      sort_key: sortKey(name),
      search_text: searchText(name),
    }),
  });
  await rederive<{ name: string; sku: string | null; sku_key: string | null }>(connection, {
    table: "products",
    sources: ["name", "sku", "sku_key"],
    derive: ({ name, sku, sku_key }) => ({
      sku_key: sku && nextKey(sku_key, sku, skuKey),
      sort_key: sortKey(name),
      search_text: searchText(name, sku),
    }),
  });
  await rederive<{ name: string; company: string | null; phone: string | null }>(connection, {
    table: "contacts",
    sources: ["name", "company", "phone"],
    derive: ({ name, company, phone }) => ({
      sort_key: sortKey(name),
      search_text: searchText(name, company, ...phoneForms(phone)),
    }),
  });
  await connection.execAsync(
    settleTwins("categories", "name_key") + settleTwins("products", "sku_key"),
  );
}
