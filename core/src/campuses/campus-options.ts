import { z } from 'zod';
import { universitySchema } from './university';

/** What Campus Confirm offers for the student's email address. */
export const campusOptionsSchema = z.object({
  /** The `name.edu` part of the address. */
  domain: z.string(),
  /** Largest first. Empty for an unknown domain. */
  campuses: z.array(universitySchema),
  /** For an unknown domain only. */
  suggestedName: z.string().nullable(),
  hasListingsOrChats: z.boolean(),
});
