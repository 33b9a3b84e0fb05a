import type { ViewingProposal } from '@quadlet/core/chat/viewing';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { ProposeViewingSheet } from './ProposeViewingSheet';

interface ProposeViewingChipProps {
  canSend: boolean;
  onPropose: (proposal: ViewingProposal) => void;
}

export function ProposeViewingChip(props: ProposeViewingChipProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip icon={CalendarPlus} label="Propose a viewing" onPress={openSheet} />
      {isOpen && <ProposeViewingSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
