export const employee = {};
