import { z } from 'zod';
import { universitySchema } from '../campuses/university';

/** A student's own account. Never sent to anyone else. */
export const profileSchema = z.object({
  uid: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  displayName: z.string(),
  createdAt: z.string(),
  university: universitySchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The device keeps `knownDeviceToken` after sign-out, and sends it with its next sign-in. */
export const knownDeviceSchema = z.object({ knownDeviceToken: z.string() });

export const newSessionSchema = sessionSchema.extend(knownDeviceSchema.shape);
export type NewSession = z.infer<typeof newSessionSchema>;
