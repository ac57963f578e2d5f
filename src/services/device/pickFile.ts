import { getDocumentAsync } from "expo-document-picker";

import { bytesOf } from "@/src/utils/bytes";

import { fileOf, type StoredFile } from "./storedFiles";

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Resolves to null if the owner cancels. Any type can be picked, since Android mislabels some. */
export async function pickFile(): Promise<(PickedFile & { file: StoredFile }) | null> {
  // Nothing is copied or read yet, so a file that is too large can be refused at once.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = fileOf(asset);
  return { name: asset.name, size: asset.size ?? file.size, file, bytes: () => bytesOf(file) };
}
