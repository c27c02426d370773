import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" busy={busy} onPress={() => onConfirm()} />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
