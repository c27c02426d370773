import type { ReactNode } from 'react';
import { Sheet, Text } from '@/components/ui';
import type { Notice } from '../types/page.types';

export function NoticeSheet({ notice, onClose }: { notice: Notice; onClose: () => void }): ReactNode {
  return (
    <Sheet caption={notice.licence} title={notice.name} onClose={onClose}>
      <Text selectable>{notice.text}</Text>
    </Sheet>
  );
}
