export const notificationsSchema = ``;
