export const CONTACT_KINDS = ["supplier", "customer"] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export interface ContactInput {
  kind: ContactKind;
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  notes: string | null;
}

export interface Contact extends ContactInput {
  id: string;
  productCount: number;
  openOrderCount: number;
}

export type ContactSummary = Pick<Contact, "id" | "name" | "company" | "phone">;

export interface ContactFilter {
  kind: ContactKind;
  search: string;
}
