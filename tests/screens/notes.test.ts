import { act, fireEvent } from "expo-router/testing-library";
import { Dimensions, FlatList, TextInput } from "react-native";

import {
  button,
  delayStatements,
  failWrites,
  field,
  fill,
  healStorage,
  isShown,
  launch,
  openTab,
  quit,
  readerAction,
  screen,
  setAppState,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { BACKS, isEditing, launchWith, newNote, openBills, texts, whole } from "../support/notes";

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

test("Leave without saving? closes by itself once a retry works", async () => {
  await newNote();
  failWrites();
  await fill({ Title: "Rent" });
  await tap("Back");
  await wait(2500);
  expect(isShown("Leave without saving?")).toBe(true);
  healStorage();
  await wait(2500);
  expect([isShown("Leave without saving?"), isEditing()]).toEqual([false, false]);
  expect(texts()).toEqual([["Rent", ""]]);
});

describe("a title that is too long", () => {
  const title = "x".repeat(101);

  test("moves into the body with one tap, in the editor or on leaving", async () => {
    await openBills();
    await fill({ Title: title });
    await tap("Move title to body");
    const shown = ["Title", "Body"].map((name) => field(name).props.defaultValue);
    expect(shown).toEqual(["", `${title}\n\nrent`]);
    await tap("Back", "Add note");
    await fill({ Title: title });
    await tap("Back", "Move title to body");
    expect([isEditing(), texts()]).toEqual([false, [["", title], shown, ["Plans", ""]]]);
  });

  test("is said to leave nothing of a new note, and is not moved into a body with no room", async () => {
    await newNote();
    await fill({ Title: title });
    await tap("Back");
    expect(isShown("Title: 1 character over the limit of 100")).toBe(true);
    expect(isShown(/nothing is kept/)).toBe(true);
    await tap("Discard");
    expect([texts(), isShown("Recently deleted")]).toEqual([[], false]);

    await tap("Add note");
    await fill({ Body: "y".repeat(19_950), Title: title });
    await tap("Back");
    expect([isShown("Move title to body"), isShown("Body · 19,950 characters")]).toEqual([
      false,
      true,
    ]);
  });
});

test("discarding an overlong paste also takes back the clearing that made room for it", async () => {
  const before = await openBills();
  await fill({ Title: "", Body: "" });
  await wait(500);
  await fill({ Body: "x".repeat(20_001) });
  await tap("Back");
  expect(screen.getByLabelText("This change cannot be saved")).toHaveTextContent(
    /the note keeps this:Title · 5 charactersBillsBody · 4 charactersrent/,
  );
  await tap("Discard");
  expect([isEditing(), isShown("Recently deleted"), whole()]).toEqual([false, false, before]);
});

test("Share sends what is on screen, once, and is offered only when there is text", async () => {
  await newNote();
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  failWrites();
  await fill({ Title: "Bills", Body: "rent\nwater" });
  await tapQuickly("Share", 2);
  expect(device.sharedTexts).toEqual([{ subject: "Bills", body: "Bills\n\nrent\nwater" }]);
});

test("a search result opens at its match, and its untitled heading keeps two lines", async () => {
  const before = "Große Straße 😀 ".repeat(500);
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  await launchWith({ body: `${before}Café at ten` });
  await fill({ Search: "cafe" });
  await wait();
  expect(screen.getByText(/^Große Straße/).props.numberOfLines).toBe(2);
  await tap(/^Große/);
  // The second is the keyboard coming up, by when the cursor is the owner's.
  await fireEvent(field("Body"), "layout");
  await fireEvent(field("Body"), "layout");
  expect(setSelection.mock.calls).toEqual([[before.length, before.length + 4]]);
});

test("a search that takes a while says so", async () => {
  await launchWith({ title: "Bills" });
  delayStatements(/instr/, 1000);
  await fill({ Search: "zzq" });
  expect(screen.queryByLabelText("Searching…")).toBeNull();
  await wait(150);
  expect(screen.getByLabelText("Searching…")).toBeOnTheScreen();
  await wait(1000);
  expect([screen.queryByLabelText("Searching…"), isShown("No matches")]).toEqual([null, true]);
});

test("tapping the active tab scrolls its list to the top", async () => {
  await launchWith({ title: "Bills" });
  const scroll = jest.spyOn(FlatList.prototype, "scrollToOffset").mockClear();
  await openTab("Notes");
  await wait(100);
  expect(scroll.mock.calls).toMatchObject([[{ offset: 0 }]]);
});
