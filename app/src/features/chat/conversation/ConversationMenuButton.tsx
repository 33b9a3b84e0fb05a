import type { Conversation } from '@quadlet/core/chat/conversation';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import UserRound from 'lucide-react-native/icons/user-round';
import { useDialogs } from '../../../ui/DialogProvider';
import { IconButton } from '../../../ui/IconButton';
import type { ListRowProps } from '../../../ui/ListRow';
import { useShowToast } from '../../../ui/ToastProvider';
import { useBlockUser } from '../../safety/use-block-user';
import { useUnblockUser } from '../../safety/use-unblock-user';
import { useUpdateConversation } from '../queries';

interface ConversationMenuButtonProps {
  conversation: Conversation;
  onReportMessage: () => void;
}

function useSettingsItems({ id, isMuted, isArchived }: Conversation): ListRowProps[] {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { mutate } = useUpdateConversation(id);

  function toggleMuted() {
    const onSuccess = () => showToast(isMuted ? 'Chat unmuted' : 'Chat muted');
    mutate({ isMuted: !isMuted }, { onSuccess });
  }

  function toggleArchived() {
    function onSuccess() {
      showToast(isArchived ? 'Moved to Chats' : 'Chat archived');
      if (!isArchived && navigation.isFocused()) navigation.goBack();
    }
    mutate({ isArchived: !isArchived }, { onSuccess });
  }

  return [
    { label: isMuted ? 'Unmute' : 'Mute', icon: isMuted ? Bell : BellOff, onPress: toggleMuted },
    { label: isArchived ? 'Unarchive' : 'Archive', icon: Archive, onPress: toggleArchived },
  ];
}

function useSafetyItems({
  conversation,
  onReportMessage,
}: ConversationMenuButtonProps): ListRowProps[] {
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const unblockUser = useUnblockUser();
  const { otherUser, restriction } = conversation;
  const isBlocked = restriction === 'blocked';
  const reportMessageItem = {
    label: 'Report a message',
    icon: MessageCircleWarning,
    onPress: onReportMessage,
  };
  if (restriction === 'deleted') return [reportMessageItem];
  return [
    reportMessageItem,
    {
      label: `Report ${otherUser.displayName}`,
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetKind: 'user', targetId: otherUser.id }),
    },
    {
      label: `${isBlocked ? 'Unblock' : 'Block'} ${otherUser.displayName}`,
      icon: Ban,
      isDestructive: !isBlocked,
      onPress: () => (isBlocked ? unblockUser(otherUser) : blockUser(otherUser)),
    },
  ];
}

export function ConversationMenuButton(props: ConversationMenuButtonProps) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { otherUser, restriction } = props.conversation;
  const profileItem = {
    label: 'View profile',
    icon: UserRound,
    onPress: () => navigation.navigate('RoommateProfile', { userId: otherUser.id }),
  };
  const items = [
    ...(restriction ? [] : [profileItem]),
    ...useSettingsItems(props.conversation),
    ...useSafetyItems(props),
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label="Chat options"
      onPress={() => showMenu({ title: otherUser.displayName, items })}
    />
  );
}
