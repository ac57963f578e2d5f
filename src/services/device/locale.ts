import { getLocales } from "expo-localization";

import { followRegion } from "@/src/utils/numberStyle";

export function followDeviceRegion(): void {
  followRegion(getLocales()[0]);
}
