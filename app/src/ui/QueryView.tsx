import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../client/errors';
import { useIsOnline } from '../services';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactNode;
  /** Omitted when the caller renders the data outside this component. */
  children?: (data: Data) => ReactNode;
}

const defaultSkeleton = (
  <>
    <Skeleton width="60%" />
    <Skeleton />
    <Skeleton width="80%" />
  </>
);

/** Renders a query's loading, offline and error states. Cached data stays up when a refresh fails. */
export function QueryView<Data>({
  query,
  skeleton = defaultSkeleton,
  children,
}: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  const hasFailed = query.error !== null && !query.isFetching && isOnline;
  const retryAction = { label: 'Retry', onPress: () => void query.refetch() };

  if (query.data !== undefined) {
    return (
      <>
        {hasFailed && (
          <Banner
            isBar
            tone="warning"
            message="Couldn't refresh. This may be out of date."
            action={retryAction}
          />
        )}
        {children?.(query.data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title="No connection"
        message="This will load when you're back online."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Couldn't load this"
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </Column>
  );
}
