import type { RoommateProfile } from '@quadlet/core/roommates/roommate-profile';

export interface RoommatesTables {
  roommate_profiles: RoommateProfile & { userId: string };
}
