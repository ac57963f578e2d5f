import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import type {
  Contact,
  ContactFilter,
  ContactInput,
  ContactKind,
  ContactSummary,
} from "@/src/types/contact";

import { recordKey } from "./cache";
import { usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery, useShownQuery } from "./useReads";
import { useWrite, type Write } from "./useWrite";

const { contacts } = repository;

export function useContactList(filter: ContactFilter): PagedRows<ContactSummary, ContactFilter> {
  return usePagedRows("contacts", filter, contacts.list);
}

export function useContact(id: string): UseQueryResult<Contact | null> {
  return useShownQuery(recordKey("contacts", id), () => contacts.get(id));
}

export function useContactForForm(id: string): UseQueryResult<Contact | null> {
  return useOpeningQuery(recordKey("contacts", id), () => contacts.get(id));
}

/** Edits the contact with this id or, without one, adds a contact of this kind. */
export function useContactSave(kind: ContactKind, id?: string): Write<Partial<ContactInput>> {
  return useWrite(
    (fields: Partial<ContactInput>) =>
      id ? contacts.update(id, fields) : contacts.insert(kind, fields),
    (contact) => markSaved("contacts", contact),
  );
}

export function useContactDeletion(id: string): Write {
  return useWrite(() => contacts.delete(id));
}
