import { act, fireEvent } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  button,
  failWrites,
  fill,
  healStorage,
  isShielded,
  isShown,
  launch,
  longPress,
  quit,
  readerAction,
  repository,
  setAppState,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { BACKS, isEditing, launchWith, newNote, openBills, texts, whole } from "../support/notes";
import { noteInput } from "../support/shop";

const DAY_MS = 24 * 60 * 60 * 1000;
const kept = () => stored("SELECT title, body FROM kept_notes").map(Object.values);

/** Slowly enough for an autosave after every key. */
async function backspace(label, text) {
  for (let length = text.length - 1; length >= 0; length--) {
    await fill({ [label]: text.slice(0, length) });
    if (length > 0) await wait(200);
  }
}

async function swipe(name, translationX) {
  await fireEvent(button(name), "touchStart");
  await act(() =>
    fireGestureHandler(getByGestureTestId("swipe"), [{ translationX: -20 }, { translationX }]),
  );
  await wait(500);
}

test.each(BACKS)(
  "emptied and left with %s, a note comes back by Undo as it stood",
  async (_name, goBack) => {
    await launchWith({ title: "Bills", body: "rent" });
    await tap(/^Bills/, "Pin");
    await fill({ Body: "rent\ngas" });
    await backspace("Body", "rent\ngas");
    await backspace("Title", "Bills");
    expect([texts(), isShown("Kept in Recently deleted")]).toEqual([[], true]);
    await goBack();
    expect([isShown("No notes yet"), isShown("Deleted “Bills”")]).toEqual([true, true]);
    await tap("Undo");
    expect(whole()).toMatchObject([{ title: "Bills", body: "rent\ngas", pinned: 1 }]);
    expect([isShown("Bills"), isShown("Recently deleted")]).toEqual([true, false]);
  },
);

test("an emptied note is in Recently deleted after a restart, and Restore gives it its place", async () => {
  const before = await openBills();
  await backspace("Title", "Bills");
  await backspace("Body", "rent");
  await quit();
  await launch("/notes");
  await tap("Pinned");
  expect(isShown("No pinned notes")).toBe(true);
  await fill({ Search: "zzq" });
  await tap("Recently deleted");
  expect(button(/^Bills/)).toHaveTextContent("BillsrentPinned · 30 days left");
  await tapQuickly("Restore", 2);
  expect([isShown("No deleted notes"), isShown("Restored “Bills”")]).toEqual([true, true]);
  await tap("Back");
  await wait();
  expect([isShown("Bills"), isShown("Recently deleted"), whole()]).toEqual([true, false, before]);
});

test("a note that never had anything to see leaves no trace", async () => {
  await newNote();
  await fill({ Title: "\u200b", Body: "\u2060 \n\ufe0f" });
  await wait(500);
  await fill({ Body: "" });
  await tap("Back", "Add note", "Pin", "Delete");
  expect([isEditing(), texts(), kept()]).toEqual([false, [], []]);
  expect([isShown("Recently deleted"), isShown("Undo")]).toEqual([false, false]);
});

test("a new note's link, opened again after it was emptied, leaves it in Recently deleted", async () => {
  await repository.notes.deleteAs(noteInput({ id: "one", title: "Bills" }));
  await launch("/note/one?new=1");
  expect([isShown("This note no longer exists"), kept()]).toEqual([true, [["Bills", ""]]]);
});

test("notes deleted in every way come back one named Undo at a time, as they were", async () => {
  const names = ["Alpha", "Beta", "Gamma", "Delta"];
  await launchWith(...names.map((title) => ({ title, pinned: title === "Alpha" })));
  const before = whole();
  await swipe(/^Alpha/, -40);
  expect(whole()).toEqual(before);
  await tap(/^Delta/, "Delete");
  await readerAction(/^Gamma/, "Delete");
  await longPress(/^Beta/);
  await tap("Delete");
  await swipe(/^Alpha/, -200);
  expect([isShown("No notes yet"), whole()]).toEqual([true, []]);
  failWrites();
  await tap("Undo");
  healStorage();
  await wait(4000);
  for (const name of names) {
    expect(isShown(`Deleted “${name}”`)).toBe(true);
    await tap("Undo");
  }
  expect([whole(), isShown("Undo")]).toEqual([before, false]);
});

test.each([[/^Plans/], ["Add note"], ["Recently deleted"]])(
  "Undo does not follow into %s",
  async (way) => {
    await openBills();
    await tap("Delete");
    expect(isShown("Undo")).toBe(true);
    await tap(way);
    expect(isShown("Undo")).toBe(false);
  },
);

test("a note whose latest text cannot be saved can still be deleted", async () => {
  await openBills();
  const hasNewText = (table) => stored(`SELECT 1 FROM ${table} WHERE body = 'no room'`).length > 0;
  device.beforeStatement = (source) => {
    if (source === "COMMIT" && ["notes", "kept_notes"].some(hasNewText)) throw new Error("full");
  };
  await fill({ Body: "no room" });
  await wait(500);
  expect(isShown("Not saved")).toBe(true);
  await tap("Delete", /^Plans/);
  await fill({ Body: "x".repeat(20_001) });
  await tap("Delete");
  await wait(5000);
  expect([isEditing(), texts(), kept()]).toEqual([
    false,
    [],
    [
      ["Bills", "rent"],
      ["Plans", ""],
    ],
  ]);
});

test("a deleted note can be read, and Delete forever asks first and says when it fails", async () => {
  await openBills();
  await fill({ Body: "rent\nlast words" });
  await tap("Delete", "Recently deleted", /^Bills/);
  expect(isShown("Bills\n\nrent\nlast words")).toBe(true);
  await tap("Done", "Delete forever");
  expect(isShown("Delete “Bills” forever?")).toBe(true);
  await tap("Cancel", "Delete forever");
  failWrites();
  await tap("Delete forever");
  expect([isShown("Could not save, try again"), kept().length]).toEqual([true, 1]);
  healStorage();
  await tap("Delete forever");
  expect([isShown("No deleted notes"), kept()]).toEqual([true, []]);
});

test("a deleted note goes for good after 30 days, in an app left open or at the next launch", async () => {
  async function comeBackAfter(days) {
    await setAppState("background");
    jest.setSystemTime(Date.now() + days * DAY_MS);
    await setAppState("active");
    await wait();
  }
  await openBills();
  await tap("Delete");
  await comeBackAfter(29);
  await readerAction(/^Plans/, "Delete");
  expect(kept()).toHaveLength(2);
  await comeBackAfter(2);
  expect(kept()).toEqual([["Plans", ""]]);
  await quit();
  stored("UPDATE kept_notes SET deleted_at = '2020-01-01T00:00:00.000Z'");
  await launch();
  expect(kept()).toEqual([]);
});

test("a second tap does not land on the row that an unpin or an Undo put under the finger", async () => {
  await launchWith({ title: "Bills", pinned: true }, { title: "Plans", pinned: true });
  await tap("Pinned");
  await wait(500);
  expect(isShielded(/^Bills/)).toBe(false);
  await readerAction(/^Plans/, "Unpin");
  expect(isShielded("Unpin")).toBe(true);
  await tap("All");
  await readerAction(/^Bills/, "Delete");
  await wait(500);
  expect(isShielded("Undo")).toBe(false);
  await tap("Undo");
  expect(isShielded(/^Plans/)).toBe(true);
});
