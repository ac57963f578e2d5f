import type {
  Contact,
  ContactFilter,
  ContactInput,
  ContactKind,
  ContactSummary,
} from "@/src/types/contact";
import type { Page, PageRange } from "@/src/types/paging";
import { Refusal } from "@/src/utils/errors";
import { sortKey } from "@/src/utils/fold";
import { dialledForm, isPhoneLike, phoneForms, subscriberNumber } from "@/src/utils/phone";
import { searchText, searchWords } from "@/src/utils/search";
import { contactSchema, kindChangeProblem } from "@/src/validations/contact";
import { accept } from "@/src/validations/fields";

import type { Sql } from "../database/connection";

import { readPage, type ListQuery } from "./paging";
import { joinClauses, type Clause } from "./records";
import {
  creationStamps,
  deleteRow,
  insertRow,
  mustExist,
  timestamp,
  updateRow,
  type Columns,
} from "./rows";

const HAS = "instr(search_text, ?)";

/** As in any list, but a phone number is also found however it is punctuated or prefixed. */
function matchingContact(search: string): Clause {
  const words = searchWords(search).map((word): Clause =>
    isPhoneLike(word) ? [`(${HAS} OR ${HAS})`, word, dialledForm(word)] : [HAS, word],
  );
  const [everyWord, ...params] = joinClauses([["1"], ...words], " AND ");
  return [`(${everyWord} OR ${HAS})`, ...params, subscriberNumber(search)];
}

function listContacts(
  sql: Sql,
  { kind, search }: ContactFilter,
  range?: PageRange,
): Promise<Page<ContactSummary>> {
  const query: ListQuery<ContactSummary> = {
    fields: { id: "id", name: "name", company: "company", phone: "phone" },
    from: "contacts",
    where: [["kind = ?", kind], matchingContact(search)],
    order: ["sort_key", "seq"],
  };
  return readPage(sql, query, range);
}

function findContact(sql: Sql, id: string): Promise<Contact | null> {
  return sql.getFirstAsync<Contact>(
    `SELECT id, kind, name, company, phone, email, address, notes,
       (SELECT count(*) FROM products WHERE supplier_id = contacts.id) AS productCount,
       (SELECT count(*) FROM orders o WHERE supplier_id = contacts.id
         AND EXISTS (SELECT 1 FROM order_lines WHERE order_id = o.id AND due > 0)) AS openOrderCount
     FROM contacts WHERE id = ?`,
    [id],
  );
}

function columnsOf(input: Partial<ContactInput>): Columns {
  const contact = accept(contactSchema, input);
  const { name, company, phone } = contact;
  return {
    ...contact,
    sort_key: sortKey(name),
    search_text: searchText(name, company, ...phoneForms(phone)),
  };
}

export async function insertContact(
  sql: Sql,
  kind: ContactKind,
  input: Partial<ContactInput>,
): Promise<Contact> {
  const id = sql.newId();
  await insertRow(sql, "contacts", { id, ...columnsOf({ ...input, kind }), ...creationStamps() });
  return mustExist(await findContact(sql, id), "contact");
}

/** A field that is left out stays as it is stored. */
async function updateContact(sql: Sql, id: string, edit: Partial<ContactInput>): Promise<Contact> {
  const stored = mustExist(await findContact(sql, id), "contact");
  const columns = columnsOf({ ...stored, ...edit });
  const problem = columns.kind !== stored.kind && kindChangeProblem(stored);
  if (problem) throw new Refusal("invalid", problem);
  await updateRow(sql, "contacts", id, { ...columns, updated_at: timestamp() });
  return mustExist(await findContact(sql, id), "contact");
}

/** The foreign key unlinks a supplier's products. */
function deleteContact(sql: Sql, id: string): Promise<void> {
  return deleteRow(sql, "contacts", id);
}

export const contactSteps = {
  reads: { list: listContacts, get: findContact },
  writes: { insert: insertContact, update: updateContact, delete: deleteContact },
};
