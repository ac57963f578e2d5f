import {
  button,
  fill,
  isShown,
  launch,
  openTab,
  repository,
  screen,
  stockTools,
  stored,
  tap,
} from "../support/app";
import { device } from "../support/device";
import { contactInput } from "../support/shop";

test("check 8: deleting a supplier says how many products are linked, and keeps them", async () => {
  const { id: supplierId } = await repository.contacts.insert("supplier", contactInput());
  await stockTools(...["Hammer", "Saw", "Vice"].map((name) => ({ name, supplierId })));
  await launch();
  await tap(/^Tools/, /^Saw/);
  expect(isShown(/^Acme/)).toBe(true);
  await openTab("Contacts");
  await tap(/^Acme/, /^Vice/, "Back", "Delete");
  expect(isShown(/^3 products are linked/)).toBe(true);
  await tap("Delete");
  expect(isShown("No suppliers yet")).toBe(true);
  await openTab("Stock");
  expect([isShown("Saw"), isShown(/^Acme/)]).toEqual([true, false]);
  expect(stored("SELECT supplier_id FROM products")).toEqual(Array(3).fill({ supplier_id: null }));
});

test("a customer is added, checked, edited and found", async () => {
  await launch("/contacts");
  await tap("Customers");
  expect(isShown("No customers yet")).toBe(true);
  await tap("Add contact");
  await fill({ Name: "Corner Café", Phone: "call me", Email: "café" });
  await tap("Save");
  expect([isShown(/only digits, spaces/), isShown(/name@example.com/)]).toEqual([true, true]);
  await fill({ Phone: "555 0100", Email: "" });
  await tap("Save", /^Corner/, "Edit");
  await fill({ Company: "Corner Ltd" });
  await tap("Save", "Back");
  await fill({ Search: "ltd cafe" });
  expect(button(/^Corner Café/)).toHaveTextContent(/Corner Ltd · 555 0100/);
  await tap("Suppliers");
  expect(isShown("No matches")).toBe(true);
});

test("Call and Email hand over only a number and an address", async () => {
  await repository.contacts.insert(
    "customer",
    contactInput({ phone: "(+44) (0)20 7946-0000", email: "a?bcc=x@y.example" }),
  );
  await launch("/contacts");
  await tap("Customers", /^Acme/, "Call", "Email");
  expect(device.openedLinks).toEqual(["tel:+442079460000", "mailto:a%3Fbcc%3Dx@y.example"]);
  device.hasLinkApps = false;
  await tap("Call");
  expect(isShown("No app available for this action")).toBe(true);
  expect(device.openedLinks).toHaveLength(2);
});

test("a contact shows Call and Email above its facts, and no empty field", async () => {
  const facts = { phone: "555 0100", notes: "Pays late" };
  await repository.contacts.insert("supplier", contactInput(facts));
  await launch("/contacts");
  await tap(/^Acme/);
  const texts = screen.getAllByText(/^(Call|Email|Company|Phone|Address|Pays late|None)$/);
  expect(texts.map(({ children }) => children[0])).toEqual(["Call", "Phone", "Pays late"]);
});

test("a supplier becomes a customer once no product is linked to it", async () => {
  const { id } = await repository.contacts.insert("supplier", contactInput());
  const [hammer] = await stockTools({ supplierId: id });
  const reason = /cannot become a customer/;
  await expect(repository.contacts.update(id, { kind: "customer" })).rejects.toThrow(reason);
  await launch("/contacts");
  await tap(/^Acme/, "Edit");
  expect([isShown("Customer"), isShown(reason)]).toEqual([false, true]);
  await repository.products.update(hammer.id, { supplierId: null });
  await tap("Back", "Edit", "Customer", "Save", "Back");
  expect([stored("SELECT kind FROM contacts"), isShown("Acme")]).toEqual([
    [{ kind: "customer" }],
    true,
  ]);
  await tap("Suppliers");
  expect(isShown("No suppliers yet")).toBe(true);
});
