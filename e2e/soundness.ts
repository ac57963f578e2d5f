import { readDatabase } from "../scripts/profile";
import { openShop } from "../tests/support/shop";
import { expectSound } from "../tests/support/soundness";

/** Closes the app and checks what it has stored. Resolves to that shop. */
export async function expectSoundShop(app) {
  await app.page.close();
  const shop = await openShop(await readDatabase(app.context));
  await expectSound(shop);
  return shop;
}
