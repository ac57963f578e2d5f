export const orderSteps = { reads: {}, writes: {} };
