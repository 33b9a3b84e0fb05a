import type { BlockedUser } from '@quadlet/core/safety/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services';
import { Avatar } from '../../ui/Avatar';
import { CardList } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useBlockedUsers } from './queries';
import { useUnblockUser } from './use-unblock-user';

function BlockedUserRow({ user }: { user: BlockedUser }) {
  const unblockUser = useUnblockUser();
  const isOnline = useIsOnline();
  return (
    <Row gap="md" style={styles.row}>
      <Avatar name={user.displayName} />
      <Column isFlexible>
        <Text isStrong>{user.displayName}</Text>
      </Column>
      <Touchable
        aria-label={`Unblock ${user.displayName}`}
        disabled={!isOnline}
        onPress={() => unblockUser(user)}
      >
        <Text color="accent" isStrong>
          Unblock
        </Text>
      </Touchable>
    </Row>
  );
}

function BlockedUserList({ users }: { users: BlockedUser[] }) {
  if (users.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title="You haven't blocked anyone"
        message="You can block someone from their listing, or from the menu in your chat with them."
      />
    );
  }
  return (
    <>
      <Text color="textMuted">
        You and these people can't see each other's listings or message each other.
      </Text>
      <CardList>
        {users.map((user) => (
          <BlockedUserRow key={user.id} user={user} />
        ))}
      </CardList>
    </>
  );
}

export function BlockedUsersScreen() {
  const query = useBlockedUsers();
  return (
    <Screen>
      <QueryView query={query}>{({ items }) => <BlockedUserList users={items} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
