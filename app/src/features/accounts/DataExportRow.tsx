import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useApi, useIsOnline, usePorts } from '../../services';
import { ListRow } from '../../ui/ListRow';
import { useShowError } from '../../ui/ToastProvider';

export function DataExportRow() {
  const api = useApi();
  const { links } = usePorts();
  const isOnline = useIsOnline();
  const showError = useShowError();
  const download = useMutation({
    async mutationFn() {
      const { url } = await api.request(accountEndpoints.createDataExportLink);
      await links.openExternalUrl(url);
    },
    onError: showError,
  });

  return (
    <ListRow
      label="Download my data"
      icon={Download}
      accessory={null}
      isDisabled={!isOnline || download.isPending}
      onPress={download.mutate}
    />
  );
}
