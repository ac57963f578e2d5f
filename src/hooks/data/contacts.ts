import type { UseQueryResult } from "@tanstack/react-query";

import { openDialer, openMail } from "@/src/services/device/links";
import { repository } from "@/src/services/repository";
import { showToast } from "@/src/stores/toast";
import type {
  Contact,
  ContactFilter,
  ContactInput,
  ContactKind,
  ContactSummary,
} from "@/src/types/contact";
import { t } from "@/src/utils/i18n";

import { cacheKeys, dropRow, expireRecord, patchRow, refresh, setRecord } from "./cache";
import { usePagedRows, useShownQuery, type PagedRows } from "./useReads";

export function useContactList(filter: ContactFilter): PagedRows<ContactSummary, ContactFilter> {
  return usePagedRows(cacheKeys.contactLists, filter, repository.contacts.list);
}

export function useContact(id: string): UseQueryResult<Contact | null> {
  return useShownQuery([...cacheKeys.contact, id], () => repository.contacts.get(id));
}

export async function addContact(kind: ContactKind, input: ContactInput): Promise<void> {
  await repository.contacts.insert(kind, input);
  refresh(cacheKeys.contactLists);
}

export async function editContact(id: string, input: ContactInput): Promise<void> {
  const contact = await repository.contacts.update(id, input);
  setRecord(cacheKeys.contact, contact);
  patchRow(cacheKeys.contactLists, contact);
  refresh(cacheKeys.product);
}

export async function deleteContact(id: string): Promise<void> {
  await repository.contacts.delete(id);
  dropRow(cacheKeys.contactLists, id);
  expireRecord(cacheKeys.contact, id);
  refresh(cacheKeys.product);
}

export async function reachContact(way: "phone" | "email", address: string): Promise<void> {
  const opened = await (way === "phone" ? openDialer(address) : openMail(address));
  if (!opened) showToast(t("contacts.noApp"));
}
