// Stand-ins for the phone's native modules. Each records what the app asked of it.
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

export const localization = { getLocales: () => [device.region] };
