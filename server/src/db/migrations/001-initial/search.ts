export const searchSchema = ``;
