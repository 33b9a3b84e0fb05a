import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../services';
import { useSessionActions } from './session';

/** Picks up changes from another device or an operator, at launch and on each return to the app. */
export function useProfileRefresh(): void {
  const api = useApi();
  const { updateProfile } = useSessionActions();
  useQuery({
    queryKey: ['profile'],
    async queryFn() {
      const profile = await api.request(accountEndpoints.getProfile);
      updateProfile(profile);
      return profile;
    },
    // Screens read the profile from the session, so this query re-renders nothing.
    notifyOnChangeProps: [],
  });
}
