import { z } from 'zod';
import { pointSchema } from '../geo';
import { createPublicTextSchema } from '../safety/public-text';

export const campusNameSchema = createPublicTextSchema({ label: 'Name', min: 3, max: 120 });

export const newCampusSchema = z.object({
  name: campusNameSchema,
  point: z.object(pointSchema.shape, 'Put the pin on your campus and confirm it'),
});
export type NewCampus = z.infer<typeof newCampusSchema>;
