export const placesSchema = ``;
