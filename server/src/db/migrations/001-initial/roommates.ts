export const roommatesSchema = ``;
