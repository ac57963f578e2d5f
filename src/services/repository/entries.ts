export const entrySteps = { reads: {}, writes: {} };
