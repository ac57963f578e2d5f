export const statementSteps = { reads: {}, writes: {} };
