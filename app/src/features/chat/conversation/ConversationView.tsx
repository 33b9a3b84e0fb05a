import type { Conversation } from '@quadlet/core/chat/conversation';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, useLayoutEffect, useState } from 'react';
import { Banner } from '../../../ui/Banner';
import { Screen } from '../../../ui/Screen';
import { useIsKeyboardVisible } from '../../../ui/use-is-keyboard-visible';
import { Composer } from './Composer';
import { ConversationBanner } from './ConversationBanner';
import { ConversationMenuButton } from './ConversationMenuButton';
import { PinnedListing } from './PinnedListing';
import { ThreadView } from './ThreadView';

export function ConversationView({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isReporting, setIsReporting] = useState(false);

  useLayoutEffect(() => {
    const headerRight = () => (
      <ConversationMenuButton
        conversation={conversation}
        onReportMessage={() => setIsReporting(true)}
      />
    );
    navigation.setOptions({ headerRight });
  }, [navigation, conversation]);

  const reportMessage = useCallback(
    (targetId: string) => {
      setIsReporting(false);
      navigation.navigate('Report', { targetKind: 'message', targetId });
    },
    [navigation],
  );

  return (
    <Screen
      isScrollable={false}
      // On a small phone, the keyboard leaves too little height for both this and the messages.
      header={!isKeyboardVisible && <PinnedListing listing={conversation.listing} />}
      footer={<Composer conversation={conversation} />}
    >
      {isReporting ? (
        <Banner
          isBar
          tone="accent"
          icon={Flag}
          message="Tap the flag beside the message to report."
          action={{ label: 'Cancel', onPress: () => setIsReporting(false) }}
        />
      ) : (
        <ConversationBanner conversation={conversation} />
      )}
      <ThreadView conversation={conversation} onReport={isReporting ? reportMessage : undefined} />
    </Screen>
  );
}
