import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { useMutation } from '@tanstack/react-query';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../client/errors';
import { useApi } from '../../services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CorrectEmailSheet } from './CorrectEmailSheet';
import { ResendButton } from './ResendButton';
import { useProfile, useSessionActions } from './session';
import { SignOutButton } from './SignOutButton';
import { useVerificationLink } from './use-verification-link';

export function VerifyEmailScreen() {
  const api = useApi();
  const { email, createdAt } = useProfile();
  const [initialEmail] = useState(email);
  const { updateProfile } = useSessionActions();
  const verification = useVerificationLink();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const refresh = useMutation({
    mutationFn: () => api.request(accountEndpoints.getProfile),
    onMutate: verification.reset,
    onSuccess: updateProfile,
  });

  const error = verification.error ?? refresh.error;
  const footer = (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {!error && refresh.data?.emailVerified === false && (
        <Banner tone="warning" message="Not verified yet. Open the link in the email first." />
      )}
      <ResendButton
        key={email}
        sentAt={email === initialEmail ? createdAt : undefined}
        resendMail={() => api.request(accountEndpoints.resendVerificationMail)}
      />
      <Button
        label="I've verified"
        isLoading={refresh.isPending || verification.isPending}
        onPress={refresh.mutate}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState icon={MailOpen} title="Check your inbox" message="We sent a verification link to">
        <Text isStrong isCentered style={styles.email}>
          {email}
        </Text>
        <Row isWrapping style={styles.actions}>
          <Button label="Change email" variant="plain" onPress={() => setIsCorrecting(true)} />
          <SignOutButton />
        </Row>
        <Text variant="small" color="textMuted" isCentered>
          College mail can take a few minutes, and sometimes lands in spam or quarantine.
        </Text>
      </EmptyState>
      {isCorrecting && <CorrectEmailSheet onClose={() => setIsCorrecting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  email: { alignSelf: 'stretch' },
  actions: { justifyContent: 'center' },
});
