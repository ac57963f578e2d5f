import type {
  Contact,
  ContactFilter,
  ContactInput,
  ContactKind,
  ContactSummary,
} from "@/src/types/contact";
import type { Cursor, Page } from "@/src/types/paging";
import { sortKey } from "@/src/utils/fold";
import { searchText } from "@/src/utils/search";
import { contactSchema } from "@/src/validations/contact";
import { accept } from "@/src/validations/fields";

import type { Sql } from "../database/connection";

import { matching, readPage, type ListQuery } from "./paging";
import {
  creationStamps,
  deleteRow,
  insertRow,
  mustExist,
  timestamp,
  updateRow,
  type Columns,
  type RepositoryContext,
} from "./rows";

export interface ContactRepository {
  list(filter: ContactFilter, cursor: Cursor | null): Promise<Page<ContactSummary>>;
  get(id: string): Promise<Contact | null>;
  insert(kind: ContactKind, input: ContactInput): Promise<Contact>;
  update(id: string, input: ContactInput): Promise<Contact>;
  /** The foreign key unlinks a supplier's products in the same transaction. */
  delete(id: string): Promise<void>;
}

function listQuery({ kind, search }: ContactFilter): ListQuery {
  return {
    select: ["id, name, company, phone"],
    from: "contacts",
    where: [["kind = ?", kind], ...matching("search_text", search)],
    order: ["sort_key", "seq"],
  };
}

function findContact(sql: Sql, id: string): Promise<Contact | null> {
  return sql.getFirstAsync<Contact>(
    `SELECT id, kind, name, company, phone, email, address, notes,
       (SELECT count(*) FROM products WHERE supplier_id = contacts.id) AS productCount
     FROM contacts WHERE id = ?`,
    [id],
  );
}

function columnsOf(input: ContactInput): Columns {
  const contact = accept(contactSchema, input);
  const { name, company, phone } = contact;
  // People search for a number without its spaces and brackets.
  const digits = phone?.replace(/[^\d+]/g, "") ?? null;
  return {
    ...contact,
    sort_key: sortKey(name),
    search_text: searchText(name, company, phone, digits),
  };
}

export function createContactRepository({ database, newId }: RepositoryContext): ContactRepository {
  return {
    list: (filter, cursor) => database.read((sql) => readPage(sql, listQuery(filter), cursor)),

    get: (id) => database.read((sql) => findContact(sql, id)),

    insert: (kind, input) =>
      database.write(async (sql) => {
        const id = newId();
        await insertRow(sql, "contacts", { id, kind, ...columnsOf(input), ...creationStamps() });
        return mustExist(await findContact(sql, id), "contact");
      }),

    update: (id, input) =>
      database.write(async (sql) => {
        await updateRow(sql, "contacts", id, { ...columnsOf(input), updated_at: timestamp() });
        return mustExist(await findContact(sql, id), "contact");
      }),

    delete: (id) => database.write((sql) => deleteRow(sql, "contacts", id)),
  };
}
