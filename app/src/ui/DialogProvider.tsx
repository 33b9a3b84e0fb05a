import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createRequiredContext } from '../required-context';
import { Button } from './Button';
import { CardList } from './Card';
import { Dialog, type DialogText } from './Dialog';
import { Column } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

interface Confirmation extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Menu extends DialogText {
  items: ListRowProps[];
}

interface Dialogs {
  /** Resolves to false when the student cancels or dismisses the dialog. */
  askToConfirm: (confirmation: Confirmation) => Promise<boolean>;
  showMenu: (menu: Menu) => void;
}

const [DialogsContext, useDialogs] = createRequiredContext<Dialogs>('DialogsContext');
export { useDialogs };

function createDialogs(setDialog: (dialog: ReactElement | null) => void): Dialogs {
  const createCloseHandler = (action: () => void) => () => {
    setDialog(null);
    action();
  };

  return {
    askToConfirm: ({ confirmLabel, isDestructive, ...text }) =>
      new Promise((resolve) => {
        setDialog(
          <Dialog {...text} onCancel={createCloseHandler(() => resolve(false))}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={createCloseHandler(() => resolve(true))}
            />
          </Dialog>,
        );
      }),
    showMenu: ({ items, ...text }) =>
      setDialog(
        <Dialog {...text} onCancel={() => setDialog(null)}>
          <CardList>
            {items.map((item) => (
              <ListRow
                key={item.label}
                accessory={null}
                {...item}
                onPress={createCloseHandler(item.onPress)}
              />
            ))}
          </CardList>
        </Dialog>,
      ),
  };
}

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const dialogs = useMemo(() => createDialogs(setDialog), []);
  return (
    <DialogsContext value={dialogs}>
      <Column isFlexible collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </Column>
      {dialog}
    </DialogsContext>
  );
}
