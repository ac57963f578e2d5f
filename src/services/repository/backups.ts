export const backupSteps = { reads: {}, writes: {} };
