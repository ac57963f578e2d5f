import { Platform } from "react-native";

import { openMail } from "@/src/services/device/links";
import { shareText } from "@/src/services/device/shareText";

import { isShown, launch, repository, tap, tapQuickly } from "../support/app";
import { device } from "../support/device";
import { contactInput } from "../support/shop";

const ORDER = { subject: "Order & more?", body: "33 × Chang #1\n100% +tax" };

async function openContact() {
  const { id } = await repository.contacts.insert("customer", contactInput({ phone: "555 0100" }));
  await launch(`/contacts/${id}`);
}

test("a mail's subject and body arrive as they were written", async () => {
  expect(await openMail("mo@shop.example", ORDER)).toBe("opened");
  const link = new URL(device.openedLinks[0]);
  expect([link.pathname, ...link.searchParams]).toEqual([
    "mo@shop.example",
    ["subject", "Order & more?"],
    ["body", "33 × Chang #1\r\n100% +tax"],
  ]);
});

test("text goes to the share sheet, which can be cancelled", async () => {
  expect(await shareText(ORDER)).toBe("opened");
  expect(device.sharedTexts).toEqual([ORDER]);
  device.cancelsHandOff = true;
  expect(await shareText(ORDER)).toBe("cancelled");
});

test("a double tap on Call dials once", async () => {
  await openContact();
  await tapQuickly("Call", 2);
  expect(device.openedLinks).toEqual(["tel:5550100"]);
});

test("a rejected call is a cancelled prompt on iOS, and a missing dialer on Android", async () => {
  await openContact();
  device.cancelsHandOff = true;
  await tap("Call");
  expect(isShown("No app available for this action")).toBe(Platform.OS === "android");
});
