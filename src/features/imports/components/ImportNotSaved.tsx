import type { ReactNode } from 'react';
import { Button, EmptyState, Stack, type IconName } from '@/components/ui';
import type { Tone } from '@/theme/colors';
import { messageOf } from '@/utils/errors';
import type { ImportStatus } from '../services/import-controller';
import type { Diagnostic } from '../types/import.types';
import { NoHistoryError } from '../utils/no-history-error';
import { DiagnosticLists } from './DiagnosticLists';
import { ImportFrame } from './ImportFrame';

interface Props {
  fileName?: string;
  status: Extract<ImportStatus, { kind: 'unchanged' | 'failed' }>;
  isPicking: boolean;
  onPickFiles: () => void;
  onReset: () => void;
}

interface Outcome {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  skipped?: Diagnostic[];
}

function describeOutcome(status: Props['status']): Outcome {
  if (status.kind === 'unchanged') {
    return {
      icon: 'checkmark-done-outline',
      tone: 'accent',
      title: 'Nothing new to add',
      message: 'Everything that could be read here is already in your history, or was imported before.',
      skipped: status.skipped,
    };
  }
  if (status.error instanceof NoHistoryError) {
    return {
      icon: 'search-outline',
      tone: 'warning',
      title: 'No travel history found',
      message: 'Daymark found no place with a date that it could use, so nothing was imported.',
      skipped: status.error.skipped,
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Nothing was imported',
    message: messageOf(
      status.error,
      'The file couldn’t be read. Check that it’s saved on this phone and that there is free space, then try again.',
    ),
  };
}

/** The final step of an import that failed or had nothing to add. */
export function ImportNotSaved({ fileName, status, isPicking, onPickFiles, onReset }: Props): ReactNode {
  const { skipped, ...emptyState } = describeOutcome(status);
  return (
    <ImportFrame
      fileName={fileName}
      footer={
        <>
          <Button label="Choose another file" busy={isPicking} onPress={onPickFiles} />
          <Button label="Start over" variant="link" onPress={onReset} />
        </>
      }
    >
      <Stack role="alert" style={!skipped?.length && { flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState {...emptyState} />
      </Stack>
      <DiagnosticLists skipped={skipped} />
    </ImportFrame>
  );
}
