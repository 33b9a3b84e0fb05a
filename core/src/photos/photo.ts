import { z } from 'zod';

export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  /** A smaller copy, cropped to 4:3. */
  cardUrl: z.string(),
  blurhash: z.string(),
  width: z.number(),
  height: z.number(),
});
export type Photo = z.infer<typeof photoSchema>;

/** `url` is that of the card copy. */
export const coverPhotoSchema = photoSchema.pick({ url: true, blurhash: true });
