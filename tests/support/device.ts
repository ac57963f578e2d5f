// Stand-ins for the phone's native modules. Each records what the app asked of it.
import { connectTo } from "@/scripts/memoryConnection";

import { REGIONS } from "./regions";

const fresh = () => ({
  database: null,
  /** May delay or fail any statement. */
  beforeStatement: null,
  region: REGIONS.US,
  files: new Map(),
  isDiskFull: false,
  hasMail: true,
  mailStatus: "sent",
  isComposerBroken: false,
  handedOver: [],
  hasLinkApps: true,
  openedLinks: [],
  sharedTexts: [],
  /** The owner backs out of the call prompt or the share sheet. */
  cancelsHandOff: false,
  log: [],
});

export const device = fresh();

export function resetDevice() {
  Object.assign(device, fresh());
}

export const sqlite = {
  openDatabaseAsync: async () =>
    connectTo(device.database, (source) => device.beforeStatement?.(source)),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }

  get contents() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }

  get exists() {
    return this.contents.length > 0;
  }

  delete() {
    this.contents.forEach((uri) => device.files.delete(uri));
  }
}

export const fileSystem = {
  Paths: { cache: "file:///cache" },
  Directory: class extends Entry {
    create() {}
  },
  File: class extends Entry {
    create() {
      if (this.exists) throw new Error("File already exists");
      device.files.set(this.uri, "");
    }

    async write(bytes) {
      const content = Buffer.from(bytes).toString();
      device.files.set(this.uri, device.isDiskFull ? content.slice(0, 9) : content);
      if (device.isDiskFull) throw new Error("No space left on device");
    }
  },
};

export const mail = {
  isAvailableAsync: async () => device.hasMail,
  async composeAsync({ subject, attachments: [path] }) {
    if (device.isComposerBroken) throw new Error("No activity found to handle the intent");
    device.handedOver.push({ route: "mail", path, subject });
    return { status: device.mailStatus };
  },
};

export const sharing = {
  async shareAsync(path, { mimeType, UTI }) {
    device.handedOver.push({ route: "share", path, mimeType, UTI });
  },
};

export const linking = {
  canOpenURL: async () => device.hasLinkApps,
  async openURL(url) {
    if (device.cancelsHandOff) throw new Error(`Unable to open URL: ${url}`);
    device.openedLinks.push(url);
  },
};

export const textSharing = {
  dismissedAction: "dismissedAction",
  async share({ title, message }) {
    device.sharedTexts.push({ subject: title, body: message });
    return { action: device.cancelsHandOff ? "dismissedAction" : "sharedAction" };
  },
};
jest.mock("react-native/Libraries/Share/Share", () => ({
  default: jest.requireActual("./device").textSharing,
}));

export const localization = { getLocales: () => [device.region] };
