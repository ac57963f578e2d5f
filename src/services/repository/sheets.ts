export const sheetSteps = { reads: {}, writes: {} };
