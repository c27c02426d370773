import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { useTheme } from '@/theme/use-theme';
import { messageOf } from '@/utils/errors';

export function OpenFailedScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Your history couldn’t be opened"
        message={messageOf(
          error,
          'Nothing has been changed or deleted. Check that the phone has free space, then try again.',
        )}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
