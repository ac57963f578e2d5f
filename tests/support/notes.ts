import { launch, pressHardwareBack, repository, screen, stored, tap, tapQuickly } from "./app";
import { noteInput } from "./shop";

export const texts = () =>
  stored("SELECT title, body FROM notes ORDER BY edit_order DESC").map(Object.values);
export const whole = () =>
  stored(
    "SELECT id, title, body, pinned, created_at, updated_at, edit_order FROM notes ORDER BY edit_order",
  );
export const isEditing = () => screen.queryByLabelText("Body") !== null;
export const BACKS = [
  ["the header's Back", () => tap("Back")],
  ["the hardware button", pressHardwareBack],
];

export async function launchWith(...notes) {
  for (const note of notes) await repository.notes.save(noteInput(note));
  await launch("/notes");
}

export async function newNote() {
  await launchWith();
  await tapQuickly("Add note", 2);
}

/** Resolves to the notes as they were stored. */
export async function openBills() {
  await launchWith({ title: "Bills", body: "rent", pinned: true }, { title: "Plans" });
  const before = whole();
  await tap(/^Bills/);
  return before;
}
