import * as z from "zod/mini";

import { requiredName } from "./fields";

export const categorySchema = z.object({ name: requiredName(50) });
