import type { ViewingProposal } from '@quadlet/core/chat/viewing';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { ProposeViewingSheet } from './ProposeViewingSheet';

interface ProposeViewingButtonProps {
  isDisabled: boolean;
  onPropose: (proposal: ViewingProposal) => void;
}

export function ProposeViewingButton({ isDisabled, onPropose }: ProposeViewingButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={CalendarPlus}
        color="accent"
        label="Propose a viewing"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProposeViewingSheet
          isDisabled={isDisabled}
          onPropose={onPropose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
