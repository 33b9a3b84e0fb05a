import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { accountErrors } from '@quadlet/core/accounts/errors';
import { isProblem } from '@quadlet/core/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePendingLink } from '../../navigation/PendingLinkProvider';
import { useApi } from '../../services';
import { useShowError } from '../../ui/ToastProvider';
import { useSessionActions } from './session';

/** Sends the token of an opened verification link together with this sign-up's session. */
export function useVerificationLink() {
  const api = useApi();
  const showError = useShowError();
  const { updateProfile, clearSession } = useSessionActions();
  const { link, clearLink } = usePendingLink();
  const verification = useMutation({
    mutationFn: (token: string) => api.request(accountEndpoints.verifyEmail, { body: { token } }),
    onSuccess: updateProfile,
    onError(error) {
      if (!isProblem(error, accountErrors.banned)) return;
      showError(error);
      clearSession();
    },
  });

  const { mutate: verifyEmail } = verification;
  useEffect(() => {
    if (link?.screen !== 'verify') return;
    verifyEmail(link.id);
    clearLink();
  }, [link, clearLink, verifyEmail]);

  return verification;
}
