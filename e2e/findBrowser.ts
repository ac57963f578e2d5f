import { launchOptions } from "../scripts/browser";

/** Runs before the workers start, so that a missing browser is installed once. */
export default function findBrowser() {
  console.log(`Browser: ${launchOptions().executablePath}`);
}
