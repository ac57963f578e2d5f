import { Platform } from "react-native";

import { colors } from "./tokens";

/** iOS draws its caret in `selectionColor`. Android would paint that, opaque, behind the text. */
export const CARET = {
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
  selectionColor: Platform.OS === "ios" ? colors.accent : `${colors.accent}40`,
};
