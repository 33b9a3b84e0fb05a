import type { Profile } from '@quadlet/core/accounts/profile';
import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import type { NewCampus } from '@quadlet/core/campuses/new-campus';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../services';
import { useSessionActions } from '../accounts/session';

const campusOptionsKey = ['campus-options'];

export function useCampusOptions() {
  const api = useApi();
  return useQuery({
    queryKey: campusOptionsKey,
    queryFn: () => api.request(campusEndpoints.getCampusOptions),
    staleTime: 0,
  });
}

function useCampusMutation<Input = void>(mutationFn: (input: Input) => Promise<Profile>) {
  const queryClient = useQueryClient();
  const { updateProfile } = useSessionActions();
  return useMutation({
    mutationFn,
    onSuccess(profile) {
      // Everything cached belongs to the previous campus.
      queryClient.removeQueries();
      updateProfile(profile);
    },
    // The options may be out of date: a campus can be added or merged while they are shown.
    onError: () => void queryClient.invalidateQueries({ queryKey: campusOptionsKey }),
  });
}

export function useConfirmCampus() {
  const api = useApi();
  return useCampusMutation((universityId: string) =>
    api.request(campusEndpoints.confirmCampus, { body: { universityId } }),
  );
}

export function useCreateCampus() {
  const api = useApi();
  return useCampusMutation((body: NewCampus) =>
    api.request(campusEndpoints.createCampus, { body }),
  );
}

export function useLeaveCampus() {
  const api = useApi();
  return useCampusMutation(() => api.request(campusEndpoints.leaveCampus));
}
