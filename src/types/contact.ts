export type ContactKind = "supplier" | "customer";

export interface ContactInput {
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  notes: string | null;
}

export interface Contact extends ContactInput {
  id: string;
  kind: ContactKind;
  productCount: number;
}

export type ContactSummary = Pick<Contact, "id" | "name" | "company" | "phone">;

export interface ContactFilter {
  kind: ContactKind;
  search: string;
}
