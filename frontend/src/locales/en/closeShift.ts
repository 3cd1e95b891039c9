export const closeShift = {};
