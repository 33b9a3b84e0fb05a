import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountStorage } from '../../services';

const DISMISSAL_KEY = 'roommate-invite-dismissed';

/** `isDismissed` is undefined until storage has been read. */
export function useInviteDismissal() {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { data: isDismissed } = useQuery({
    queryKey: [DISMISSAL_KEY],
    queryFn: async () => (await storage.getItem(DISMISSAL_KEY)) !== null,
    networkMode: 'always',
  });

  function dismissInvite() {
    queryClient.setQueryData([DISMISSAL_KEY], true);
    void storage.setItem(DISMISSAL_KEY, 'true');
  }

  return { isDismissed, dismissInvite };
}
