// Stand-ins for the phone's files, its file picker and expo-sqlite, over real SQLite in memory.
import { connectTo, copyMemoryFile, openMemoryFile } from "@/scripts/memoryConnection";

import { device } from "./device";

const DATABASES = "/documents/SQLite";
const SHOP = `file://${DATABASES}/stock.db`;

const fresh = () => ({
  offeredFile: null,
  offeredFolder: null,
  /** May delay or fail any change to a file. */
  beforeChange: null,
  /** The open databases other than the shop, by address. */
  scratch: new Map(),
  beforeScratchStatement: null,
  /** As from an Android provider that hands its files over as pipes, which no handle can read. */
  pipesPicks: false,
  shopBytes: null,
  shopChangedAt: 0,
});

export const disk = fresh();

function touchShop() {
  disk.shopChangedAt = Math.max(Date.now(), disk.shopChangedAt + 1);
}

/** Puts these bytes in place of the shop's file, which must be closed. */
export async function installShop(bytes = new Uint8Array()) {
  device.database = await openMemoryFile(bytes);
  disk.shopBytes = bytes;
  touchShop();
}

export async function resetDisk() {
  Object.assign(disk, fresh());
  await installShop();
}

export function shopBytes() {
  try {
    const pages = device.database.exec("PRAGMA page_count")[0].values[0][0];
    return Buffer.from(pages ? device.database.export() : []);
  } catch {
    // What SQLite cannot open, it cannot have changed.
    return Buffer.from(disk.shopBytes);
  }
}

/** The next pick gets this file. With none on offer, the picker is cancelled. */
export function offerFile(name, content, { size = undefined } = {}) {
  const [uri, bytes] = [`content://picked/${name}`, Buffer.from(content)];
  device.files.set(uri, bytes);
  disk.offeredFile = { name, uri, size: size ?? bytes.length };
}

export const filesIn = (uri) => [...device.files.keys()].filter((key) => key.startsWith(`${uri}/`));
export const cachedFiles = () => filesIn("file:///cache");

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }

  get name() {
    return this.uri.split("/").at(-1);
  }
}

class File extends Entry {
  get content() {
    if (this.uri === SHOP) return shopBytes();
    if (!this.exists) throw new Error("No such file");
    return Buffer.from(disk.scratch.get(this.uri)?.export() ?? device.files.get(this.uri));
  }

  get exists() {
    return device.files.has(this.uri);
  }

  get size() {
    return this.exists || this.uri === SHOP ? this.content.length : 0;
  }

  get lastModified() {
    return this.uri === SHOP ? disk.shopChangedAt : null;
  }

  text = async () => String(this.content);
  bytes = async () => new Uint8Array(this.content);
  arrayBuffer = async () => (await this.bytes()).buffer;

  open() {
    const size = disk.pipesPicks && this.uri.startsWith("content:") ? 0 : this.size;
    const readBytes = async (length) => (await this.bytes()).slice(0, Math.min(length, size));
    return { size, readBytes, close() {} };
  }

  create() {
    if (this.exists) throw new Error("File already exists");
    device.files.set(this.uri, Buffer.alloc(0));
  }

  async write(content) {
    await disk.beforeChange?.("write", this.uri);
    const bytes = Buffer.from(content);
    device.files.set(this.uri, device.isDiskFull ? bytes.subarray(0, 9) : bytes);
    if (device.isDiskFull === true) throw new Error("No space left on device");
  }

  async copy(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error("Destination already exists");
    await destination.write(this.content);
  }

  async move(destination, { overwrite = false } = {}) {
    await disk.beforeChange?.("move", destination.uri);
    if (destination.exists && !overwrite) throw new Error("Destination already exists");
    device.files.set(destination.uri, this.content);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!device.files.delete(this.uri)) throw new Error("No such file");
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (disk.offeredFolder) return new Directory(disk.offeredFolder);
    throw Object.assign(new Error("Cancelled"), { code: "ERR_PICKER_CANCELLED" });
  }

  get exists() {
    return filesIn(this.uri).length > 0;
  }

  create() {}

  createFile(name) {
    const isTaken = new File(this, name).exists;
    const file = new File(this, isTaken ? `${name} (1)` : name);
    file.create();
    return file;
  }

  list() {
    const names = filesIn(this.uri).map((uri) => uri.slice(this.uri.length).split("/")[1]);
    const files = [...new Set(names)].map((name) => new File(this, name));
    return files.map((file) => (file.exists ? file : new Directory(file.uri)));
  }

  delete() {
    filesIn(this.uri).forEach((uri) => device.files.delete(uri));
  }
}

export const fileSystem = {
  Paths: { cache: "file:///cache", document: "file:///documents" },
  FileMode: { ReadOnly: "r" },
  Directory,
  File,
};

export const documentPicker = {
  async getDocumentAsync() {
    const asset = disk.offeredFile;
    disk.offeredFile = null;
    return { canceled: !asset, assets: asset && [asset] };
  },
};

function connectToShop() {
  const connection = connectTo(device.database, async (source) => {
    await device.beforeStatement?.(source);
    if (source === "COMMIT") touchShop();
  });
  return { ...connection, file: device.database };
}

export const sqlite = {
  defaultDatabaseDirectory: DATABASES,
  async openDatabaseAsync(name, _options, folder = `file://${DATABASES}`) {
    const uri = `${folder}/${name}`;
    if (uri === SHOP) return connectToShop();
    const file = await openMemoryFile(device.files.get(uri));
    disk.scratch.set(uri, file);
    async function closeAsync() {
      disk.scratch.delete(uri);
      file.close();
    }
    return { ...connectTo(file, () => disk.beforeScratchStatement?.()), file, closeAsync };
  },
  async backupDatabaseAsync({ sourceDatabase, destDatabase }) {
    await disk.beforeChange?.("replace", SHOP);
    await copyMemoryFile(sourceDatabase.file, destDatabase.file);
    touchShop();
  },
  async deleteDatabaseAsync() {
    await disk.beforeChange?.("delete", SHOP);
    await installShop();
  },
};
