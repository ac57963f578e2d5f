import { ORIGIN, serveBuild } from "./server";

void serveBuild().then(() => console.log(`Stock Manager is at ${ORIGIN}`));
