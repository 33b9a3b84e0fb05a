import { z } from 'zod';

export const universitySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  /** Created by a student for an unknown domain, and not yet approved by an operator. */
  isProvisional: z.boolean(),
});
export type University = z.infer<typeof universitySchema>;
