import { uuid } from "expo";

import { keeper } from "../backup/keeper";
import { connectToShop } from "../device/shopDatabase";

import { createRepository, type Repository } from "./repository";

export function newId(): string {
  return uuid.v4();
}

/** The shop on this device. */
export const repository: Repository = createRepository(connectToShop, newId, keeper);
