export const listingTypes = ['rental', 'sublet', 'roommate'] as const;
export type ListingType = (typeof listingTypes)[number];

export const listingTypeLabels: Record<ListingType, string> = {
  rental: 'Rental',
  sublet: 'Sublet',
  roommate: 'Roommate',
};

/** What the monthly price pays for. */
export const spaceKinds = ['whole_place', 'private_room', 'shared_room'] as const;
export type SpaceKind = (typeof spaceKinds)[number];

export const spaceKindLabels: Record<SpaceKind, string> = {
  whole_place: 'Whole place',
  private_room: 'Private room',
  shared_room: 'Shared room',
};

export const amenities = [
  'furnished',
  'laundry',
  'parking',
  'pets',
  'air_conditioning',
  'step_free',
  'no_credit_needed',
] as const;
export type Amenity = (typeof amenities)[number];

export const amenityLabels: Record<Amenity, string> = {
  furnished: 'Furnished',
  laundry: 'Laundry',
  parking: 'Parking',
  pets: 'Pets allowed',
  air_conditioning: 'Air conditioning',
  step_free: 'Step-free',
  no_credit_needed: 'No US credit or cosigner needed',
};
