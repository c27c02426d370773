import type { ReactNode } from 'react';
import { BackHeader, Icon, Inline, Screen, Text } from '@/components/ui';
import { BATCH_LABELS } from '../utils/describe-batch';

interface Props {
  /** The selected files' display name, shown above the content. */
  fileName?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that every step of an import shares. */
export function ImportFrame({ fileName, footer, children }: Props): ReactNode {
  return (
    <Screen header={<BackHeader title={BATCH_LABELS.file.screenTitle} />} footer={footer}>
      {fileName ? (
        <Inline gap={6} style={{ justifyContent: 'center' }}>
          <Icon name="document-text-outline" size={16} />
          <Text variant="detail" numberOfLines={1} ellipsizeMode="middle" style={{ flexShrink: 1 }}>
            {fileName}
          </Text>
        </Inline>
      ) : null}
      {children}
    </Screen>
  );
}
