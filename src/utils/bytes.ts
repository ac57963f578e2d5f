export async function bytesOf(file: Pick<Blob, "arrayBuffer">): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await file.arrayBuffer());
}
