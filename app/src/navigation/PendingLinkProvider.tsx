import { parseAppLink, type AppLink } from '@quadlet/core/links';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from '../required-context';
import { usePorts } from '../services';

interface PendingLink {
  link: AppLink | null;
  clearLink: () => void;
}

const [PendingLinkContext, usePendingLink] =
  createRequiredContext<PendingLink>('PendingLinkContext');
export { usePendingLink };

/** Holds an opened link or notification until a screen can act on it, across sign-in too. */
export function PendingLinkProvider({ children }: PropsWithChildren) {
  const { links, push } = usePorts();
  const [link, setLink] = useState<AppLink | null>(null);

  useEffect(() => links.onUrlOpened((url) => setLink(parseAppLink(url))), [links]);
  useEffect(() => push.onNotificationOpened(setLink), [push]);

  const pendingLink = useMemo(() => ({ link, clearLink: () => setLink(null) }), [link]);
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}
