export type PlacesTables = object;
