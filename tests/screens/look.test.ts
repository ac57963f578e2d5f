// What only the native styles and roles show.
import { act, fireEvent } from "expo-router/testing-library";
import { Dimensions, Platform, StyleSheet } from "react-native";

import { colors } from "@/src/theme/tokens";

import { button, field, fill, launch, screen, stockTools, stored, tap } from "../support/app";

const styles = () =>
  screen.container
    .queryAll(({ props }) => props.style)
    .map(({ props }) => StyleSheet.flatten(props.style));
const countBorders = (color) =>
  styles().filter((style) => String(style.borderColor).toUpperCase() === color).length;

test("a divider is one line, and no box", async () => {
  await launch("/category-form");
  const dividers = styles().filter((style) => style.borderTopWidth || style.borderBottomWidth);
  expect(dividers.length).toBeGreaterThanOrEqual(2);
  expect(dividers.filter((style) => style.borderWidth)).toEqual([]);
});

test("a focused field has a dark border and our caret, and only a wrong one has a red border", async () => {
  await launch("/category-form");
  await fireEvent(field("Name"), "focus");
  const borders = () => [colors.ink, colors["accent-deep"]].map(countBorders);
  expect(borders()).toEqual([1, 0]);
  expect(field("Name").props[Platform.OS === "ios" ? "selectionColor" : "cursorColor"]).toBe(
    colors.accent,
  );
  await tap("Save");
  expect(borders()).toEqual([0, 1]);
});

test("rows of one name differ by SKU, and one at 0 is Out as well as Low", async () => {
  await stockTools({ sku: "H-S", quantity: 0, lowStockLevel: 2 }, { sku: "H-L" });
  await launch();
  await tap(/^Tools/);
  expect(button(/H-S/)).toHaveTextContent(/^HammerLowOutH-S · \$12\.500\$0\.00/);
  expect(button(/H-L/)).toHaveTextContent(/^HammerH-L · \$12\.504\$50\.00/);
});

test("a card, a row and a picker give their text twice the room at twice the size", async () => {
  async function roomOf(text, fontScale) {
    await act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));
    let box = screen.getByText(text);
    while (box && !StyleSheet.flatten(box.props.style)?.flexBasis) box = box.parent;
    return StyleSheet.flatten(box?.props.style)?.flexBasis;
  }
  const growthOf = async (text) => (await roomOf(text, 2)) / (await roomOf(text, 1));
  await stockTools({});
  await launch("/report");
  const growths = [await growthOf(/^Low stock/), await growthOf("History")];
  await tap(/^History/);
  expect([...growths, await growthOf("Kind")]).toEqual([2, 2, 2]);
});

test("in Adjust, erasing a typed minus goes back to Add", async () => {
  const [{ id }] = await stockTools({});
  await launch(`/product/${id}`);
  await tap("Adjust");
  await fill({ Amount: "-3" });
  await fill({ Amount: "3" });
  await tap("Save");
  expect(stored("SELECT delta, kind FROM movements")).toEqual([{ delta: 3, kind: "received" }]);
});
