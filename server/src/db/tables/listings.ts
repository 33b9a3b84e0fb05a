import type { CalendarDate } from '@quadlet/core/dates';
import type { Amenity, ListingType, SpaceKind } from '@quadlet/core/listings/attributes';
import type { ListingStatus } from '@quadlet/core/listings/status';
import type { RoommateProfile } from '@quadlet/core/roommates/roommate-profile';
import type { Generated } from 'kysely';
import type { Timestamp } from './common';

interface PublicSummary {
  title: string;
  type: ListingType;
  priceMonthly: number;
  coverBlurhash: string;
}

export interface ListingsTables {
  listings: {
    id: string;
    ownerId: string;
    universityId: string;
    status: Generated<ListingStatus>;
    /** Incremented by each change of content, to detect a stale edit. */
    version: Generated<number>;
    type: ListingType;
    needsRoom: Generated<boolean>;
    space: Generated<SpaceKind>;
    title: Generated<string>;
    description: Generated<string>;
    priceMonthly: number | null;
    utilitiesIncluded: Generated<boolean>;
    utilitiesMonthly: number | null;
    deposit: number | null;
    bedrooms: number | null;
    bathrooms: number | null;
    amenities: Generated<Amenity[]>;
    landlordAgreed: boolean | null;
    availableFrom: CalendarDate | null;
    availableTo: CalendarDate | null;
    /** `addressText`, `lat` and `lon` are for the owner only. */
    addressText: Generated<string>;
    lat: number | null;
    lon: number | null;
    approxLat: number | null;
    approxLon: number | null;
    /** From the campus to the public point. */
    distanceMeters: number | null;
    onBehalfOf: Generated<boolean>;
    onBehalfName: string | null;
    photoCount: Generated<number>;
    /** Copied from the first photo, so that a page of cards needs no join. */
    coverPhotoId: string | null;
    coverBlurhash: string | null;
    /** As last seen in public: what Saved and chats show once the listing is unavailable. */
    publicSummary: PublicSummary | null;
    /** Set while an operator hides the listing, and shown to its owner. */
    hiddenReason: string | null;
    isOwnerBanned: Generated<boolean>;
    /** For a roommate listing, triggers copy these two from its owner's roommate profile. */
    ownerAnswers: RoommateProfile['answers'] | null;
    ownerDealBreakers: RoommateProfile['dealBreakers'] | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    /** First publication. Pausing and resuming leave it unchanged. */
    publishedAt: Timestamp | null;
    confirmedAt: Timestamp | null;
    /** Set while "Still available?" is unanswered. */
    confirmationRequestedAt: Timestamp | null;
  };
  /** Every public point drawn for an owner. It outlives its listing, so that it can be reused. */
  public_points: { id: Generated<number>; ownerId: string; lat: number; lon: number };
}
