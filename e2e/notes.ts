import { noteInput } from "../tests/support/shop";

export const withNotes = (notes) => async (repository) => {
  for (const note of notes) await repository.notes.save(noteInput(note));
};

export async function openNotes(app, notes = [], options = {}) {
  await app.start(withNotes(notes), options);
  await app.openTab("Notes");
}
