import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { RowText } from './RowText';
import { Heading } from './Text';
import { Touchable } from './Touchable';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

interface CollapsibleSectionProps {
  title: string;
  hint?: string;
  /** Keeps the section open, for example while a field inside has an error. */
  isForcedOpen?: boolean;
}

export function CollapsibleSection({
  title,
  hint,
  isForcedOpen = false,
  children,
}: PropsWithChildren<CollapsibleSectionProps>) {
  const [isOpen, setIsOpen] = useState(false);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <Column>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row>
          <RowText variant="title" detail={hint}>
            {title}
          </RowText>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isOpen && children}
    </Column>
  );
}
