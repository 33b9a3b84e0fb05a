import { RESEND_COOLDOWN_SECONDS } from '@quadlet/core/accounts/inputs';
import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import { SECOND_MS } from '@quadlet/core/dates';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../ui/Button';
import { useShowError, useShowToast } from '../../ui/ToastProvider';
import { useCountdown } from './use-countdown';

interface ResendButtonProps {
  /** When the first mail was requested. The default is the time that the button appears. */
  sentAt?: string;
  resendMail: () => Promise<void>;
}

function getCooldownEndTime(sentAt: string | undefined): number {
  // `sentAt` is server time, which can be ahead of the device's clock.
  const startTime = sentAt ? Math.min(Date.parse(sentAt), Date.now()) : Date.now();
  return startTime + RESEND_COOLDOWN_SECONDS * SECOND_MS;
}

export function ResendButton({ sentAt, resendMail }: ResendButtonProps) {
  const showToast = useShowToast();
  const showError = useShowError();
  const { remainingSeconds, restartCountdown } = useCountdown(() => getCooldownEndTime(sentAt));
  const resend = useMutation({
    mutationFn: resendMail,
    onSuccess() {
      restartCountdown(RESEND_COOLDOWN_SECONDS);
      showToast('We sent another email');
    },
    onError(error) {
      showError(error);
      if (isProblem(error, commonErrors.rateLimited)) {
        restartCountdown(error.problem.retryAfterSeconds ?? RESEND_COOLDOWN_SECONDS);
      }
    },
  });

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend'}
      variant="secondary"
      isDisabled={remainingSeconds > 0}
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
