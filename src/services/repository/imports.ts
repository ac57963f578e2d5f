export const importSteps = { reads: {}, writes: {} };
