import { roommateEndpoints } from '@quadlet/core/roommates/endpoints';
import type { RoommateProfile } from '@quadlet/core/roommates/roommate-profile';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { persistedQueryOptions } from '../../client/query-cache';
import { useApi } from '../../services';

const ownProfileKey = ['own-roommate-profile'];

export function useOwnRoommateProfile({ isEnabled = true } = {}) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ownProfileKey,
    queryFn: () => api.request(roommateEndpoints.getOwnRoommateProfile),
    enabled: isEnabled,
  });
}

export function useRoommateProfile(userId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['roommate-profile', userId],
    queryFn: () => api.request(roommateEndpoints.getRoommateProfile, { params: { id: userId } }),
  });
}

export function useRoommateProfileActions() {
  const api = useApi();
  const queryClient = useQueryClient();

  function updateCache(profile: RoommateProfile | null) {
    queryClient.setQueryData(ownProfileKey, { profile });
    // Every card, sort order and profile that shows fit depends on this profile.
    void queryClient.invalidateQueries();
  }

  return {
    saveProfile: async (body: RoommateProfile) => {
      const { profile } = await api.request(roommateEndpoints.saveRoommateProfile, { body });
      updateCache(profile);
    },
    deleteProfile: async () => {
      await api.request(roommateEndpoints.deleteRoommateProfile);
      updateCache(null);
    },
  };
}
