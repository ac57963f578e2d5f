import { act, fireEvent } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  button,
  delayStatements,
  failWrites,
  field,
  fill,
  healStorage,
  isShown,
  launch,
  longPress,
  pressHardwareBack,
  quit,
  readerAction,
  repository,
  screen,
  setAppState,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { noteInput } from "../support/shop";

const texts = () =>
  stored("SELECT title, body FROM notes ORDER BY edit_order DESC").map(Object.values);
const whole = () =>
  stored(
    "SELECT id, title, body, pinned, created_at, updated_at, edit_order FROM notes ORDER BY edit_order",
  );
const isEditing = () => screen.queryByLabelText("Body") !== null;
const BACKS = [
  ["the header's Back", () => tap("Back")],
  ["the hardware button", pressHardwareBack],
];

async function launchWith(...notes) {
  for (const note of notes) await repository.notes.save(noteInput(note));
  await launch("/notes");
}

async function newNote() {
  await launchWith();
  await tapQuickly("Add note", 2);
}

async function openBills() {
  await launchWith({ title: "Bills", body: "rent", pinned: true }, { title: "Plans" });
  const before = whole();
  await tap(/^Bills/);
  return before;
}

describe.each(BACKS)("with %s", (_name, goBack) => {
  test("check 12: a title typed just before leaving is listed, and a blank note is not", async () => {
    await newNote();
    await fill({ Title: "Order milk" });
    await goBack();
    expect(button(/^Order milk/)).toBeOnTheScreen();
    await tap("Add note", "Pin");
    await fill({ Title: " ", Body: "\n\t" });
    await goBack();
    expect([isEditing(), texts()]).toEqual([false, [["Order milk", ""]]]);
  });

  test("a failing write holds the screen, and offers to try again", async () => {
    await newNote();
    failWrites();
    await fill({ Title: "Rent" });
    await goBack();
    await tap("Try again");
    expect(isShown("Leave without saving?")).toBe(true);
    healStorage();
    await tap("Try again");
    expect([isEditing(), texts()]).toEqual([false, [["Rent", ""]]]);
  });

  test("an emptied note is discarded on leaving, and Undo brings back what was opened", async () => {
    const before = await openBills();
    await fill({ Title: "B", Body: "" });
    await wait(500);
    await fill({ Title: "" });
    await wait(500);
    expect([texts()[0], isShown("Saved")]).toEqual([["B", ""], false]);
    await goBack();
    expect(texts()).toEqual([["Plans", ""]]);
    await tap("Undo");
    expect(whole()).toEqual(before);
    expect(button(/^Bills/)).toBeOnTheScreen();
  });

  test("text over the limit stays on screen, the other field saves, and leaving asks", async () => {
    await openBills();
    await fill({ Body: "😀".repeat(19_990) });
    expect(isShown("19,990 / 20,000")).toBe(true);
    await fill({ Body: "😀".repeat(20_003), Title: "Bills due" });
    await wait(500);
    expect(isShown("Not saved: 3 characters over the limit of 20,000")).toBe(true);
    expect(isShown("Saved")).toBe(false);
    await goBack();
    await tap("Keep editing");
    await goBack();
    await tap("Discard");
    expect([isEditing(), texts()[0]]).toEqual([false, ["Bills due", "😀".repeat(19_990)]]);
  });
});

test("text is stored within 250 ms of a pause, and each second while typing goes on", async () => {
  await newNote();
  expect(field("Title").props.autoFocus).toBe(true);
  for (let length = 1; length <= 40; length++) {
    await fill({ Body: "x".repeat(length) });
    await wait(50);
    expect(length - (texts()[0]?.[1].length ?? 0)).toBeLessThan(20);
  }
  await wait(200);
  expect(texts()).toEqual([["", "x".repeat(40)]]);
});

test.each(["inactive", "background"])(
  "going %s stores at once, and typing on makes no second note",
  async (state) => {
    await newNote();
    await fill({ Title: "Bi" });
    await setAppState(state);
    expect(texts()).toEqual([["Bi", ""]]);
    await setAppState("active");
    await fill({ Title: "Bill" });
    await tap("Back");
    expect(texts()).toEqual([["Bill", ""]]);
  },
);

test("a slow save is not called Saved, never touches the input, and never overwrites a later one", async () => {
  await openBills();
  delayStatements(/COMMIT/, 2000);
  await fill({ Body: "abd" });
  await wait(500);
  await fill({ Body: "abcd" });
  await wait(2000);
  expect([isShown("Saving…"), isShown("Saved")]).toEqual([true, false]);
  expect(field("Body").props).toMatchObject({ defaultValue: "rent" });
  expect(field("Body").props.value).toBeUndefined();
  await wait(2000);
  expect([isShown("Saved"), texts()[0]]).toEqual([true, ["Bills", "abcd"]]);
});

test("a failed save is shown and retried by itself", async () => {
  await newNote();
  failWrites();
  await fill({ Title: "Rent" });
  await wait(5000);
  expect([isShown("Could not save, try again"), isShown("Saved"), texts()]).toEqual([
    true,
    false,
    [],
  ]);
  healStorage();
  await wait(2500);
  expect([isShown("Could not save, try again"), isShown("Saved"), texts()]).toEqual([
    false,
    true,
    [["Rent", ""]],
  ]);
});

test("discarding after a failed save leaves the stored note for good", async () => {
  const before = await openBills();
  failWrites();
  await fill({ Body: "changed" });
  await tap("Back", "Discard");
  healStorage();
  await wait(10_000);
  expect([isEditing(), whole()]).toEqual([false, before]);
});

test("opening a note and going back writes nothing, even before it has loaded", async () => {
  const before = await openBills();
  const statements = [];
  device.beforeStatement = (source) => void statements.push(source);
  expect(field("Title").props.autoFocus).toBe(false);
  await tap("Back");
  await wait(2000);
  expect(statements).not.toContain("BEGIN IMMEDIATE");
  delayStatements(/body/, 1000);
  await tap(/^Bills/, "Back");
  await wait(3000);
  expect(whole()).toEqual(before);
});

test("an editor that goes without asking still stores its text, and its link reopens that note", async () => {
  await launch("/note/one?new=1");
  await fill({ Title: "Bi" });
  await quit();
  await launch("/note/one?new=1");
  expect(field("Title").props.defaultValue).toBe("Bi");
  await fill({ Title: "Bill" });
  await tap("Back");
  expect(texts()).toEqual([["Bill", ""]]);
});

test("a pin set before any text is kept, and pinning from a row moves nothing", async () => {
  await launchWith({ title: "Bills" });
  await tap("Add note", "Pin");
  expect(texts()).toHaveLength(1);
  await fill({ Title: "Plans" });
  await tap("Back");
  const before = whole();
  expect(before.map((note) => note.pinned)).toEqual([0, 1]);
  await tap("Unpin", "Pinned");
  expect(isShown("No pinned notes")).toBe(true);
  await tap("All");
  await readerAction(/^Bills/, "Pin");
  await tap("Pinned");
  expect([isShown("Bills"), isShown("Plans")]).toEqual([true, false]);
  expect(whole()).toEqual([
    { ...before[0], pinned: 1 },
    { ...before[1], pinned: 0 },
  ]);
});

async function swipe(name, translationX) {
  await fireEvent(button(name), "touchStart");
  await act(() =>
    fireGestureHandler(getByGestureTestId("swipe"), [{ translationX: -20 }, { translationX }]),
  );
  await wait(500);
}

test("notes deleted in every way come back one Undo at a time, as they were", async () => {
  await launchWith(
    { title: "Alpha", pinned: true },
    { title: "Beta" },
    { title: "Gamma" },
    { title: "Delta" },
  );
  const before = whole();
  await swipe(/^Alpha/, -40);
  expect(whole()).toEqual(before);
  await swipe(/^Alpha/, -200);
  await longPress(/^Beta/);
  await tap("Delete");
  await readerAction(/^Gamma/, "Delete");
  await tap(/^Delta/, "Delete");
  expect([isShown("No notes yet"), whole()]).toEqual([true, []]);
  failWrites();
  await tap("Undo");
  healStorage();
  await wait(4000);
  await tap("Undo", "Undo", "Undo", "Undo");
  expect(whole()).toEqual(before);
  expect(isShown("Undo")).toBe(false);
});

test("search marks its matches, works with Pinned, and ends on the latest result", async () => {
  await launchWith(
    { title: "Bills", body: "first\nLe Café" },
    { title: "Café plans", pinned: true },
  );
  const marks = () => screen.queryAllByTestId("match").map((text) => text.props.children);
  delayStatements(/instr/, 300);
  await fill({ Search: "zzz" });
  await fill({ Search: "cafe" });
  await wait(1000);
  expect(marks()).toEqual(["Café", "Café"]);
  healStorage();
  await tap("Pinned");
  expect(marks()).toEqual(["Café"]);
  await fill({ Search: "first" });
  expect(isShown("No matches")).toBe(true);
});

test("a list left open overnight stops saying Today", async () => {
  await launchWith({ title: "Bills" });
  expect(button(/^Bills/)).toHaveTextContent(/Today/);
  await setAppState("background");
  jest.setSystemTime(new Date().setHours(36));
  await setAppState("active");
  expect(button(/^Bills/)).toHaveTextContent(/Yesterday/);
});

test("a change of the system's text size keeps what was typed", async () => {
  await openBills();
  await fill({ Body: "rent and water" });
  const window = Dimensions.get("window");
  await act(() => Dimensions.set({ window: { ...window, fontScale: window.fontScale + 1 } }));
  expect(field("Body").props.defaultValue).toBe("rent and water");
});
