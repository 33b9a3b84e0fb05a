export type RoommatesTables = object;
