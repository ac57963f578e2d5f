import * as z from "zod/mini";

import { requiredName } from "./fields";

export const CATEGORY_NAME_LIMIT = 50;

export const categorySchema = z.object({ name: requiredName(CATEGORY_NAME_LIMIT) });
