import type { ReactNode } from 'react';
import { Button } from '@/components/ui';

export interface PickerProps {
  /** True while the OS picker is open or still copying the selected photos. */
  isPicking: boolean;
  onPick: () => void;
}

export function PickPhotosButton({ isPicking, onPick, grow }: PickerProps & { grow?: boolean }): ReactNode {
  return (
    <Button
      label="Choose photos"
      icon="images-outline"
      variant="secondary"
      grow={grow}
      busy={isPicking}
      onPress={onPick}
    />
  );
}
