import { z } from 'zod';
import { pointSchema } from '../geo';
import { createPublicTextSchema } from '../safety/public-text';

export const campusNameSchema = createPublicTextSchema({ label: 'Name', min: 3, max: 120 });

export const newCampusSchema = z.object({
  name: campusNameSchema,
  point: z.object(pointSchema.shape, 'Choose a town or ZIP, then put the pin on your campus'),
});
export type NewCampus = z.infer<typeof newCampusSchema>;
