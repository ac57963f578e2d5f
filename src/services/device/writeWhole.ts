import type { File } from "expo-file-system";

/** On a full disk, Android writes what fits and reports no error. */
export async function writeWhole(file: File, bytes: Uint8Array): Promise<void> {
  await file.write(bytes);
  if (file.size !== bytes.length) throw new Error("The file was cut short");
}
