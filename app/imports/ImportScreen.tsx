import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LeaveGuard, useAction } from '@/components/ui';
import { BatchSaved } from '@/features/imports/components/BatchSaved';
import { ImportNotSaved } from '@/features/imports/components/ImportNotSaved';
import { ImportPreview } from '@/features/imports/components/ImportPreview';
import { ImportProgress } from '@/features/imports/components/ImportProgress';
import { ImportQuestion } from '@/features/imports/components/ImportQuestion';
import { ImportStart } from '@/features/imports/components/ImportStart';
import { useImportController } from '@/features/imports/hooks/use-import-controller';
import { effectOf } from '@/features/imports/utils/batch-effect';
import { useServices } from '@/providers/services.context';

const LEAVE_PROMPT = {
  title: 'Discard this import?',
  message: 'Nothing from this file has been saved yet.',
  cancelLabel: 'Keep importing',
};

export function ImportScreen(): ReactNode {
  const navigation = useNavigation();
  const { filePicker } = useServices();
  const { controller, title, status } = useImportController();
  const { resetImport } = controller;
  const saveAction = useAction(controller.savePlan);
  const pickAction = useAction(async () => {
    const files = await filePicker.pick({ multiple: true });
    if (files.length > 0) void controller.startImport(files);
  }, 'That file couldn’t be opened. Save it to this phone, then try again.');
  const pickerProps = { isPicking: pickAction.busy, onPickFiles: () => pickAction.run() };

  return (
    <>
      {status.kind === 'idle' && <ImportStart {...pickerProps} />}
      {status.kind === 'running' && (
        <ImportProgress
          fileName={title}
          stage={status.stage}
          fraction={status.fraction}
          onCancel={resetImport}
        />
      )}
      {status.kind === 'question' && (
        <ImportQuestion
          key={status.question.title + status.question.detail}
          fileName={title}
          question={status.question}
          onSubmit={status.submitAnswer}
          onCancel={resetImport}
        />
      )}
      {status.kind === 'review' && (
        <ImportPreview
          fileName={title}
          review={status.review}
          onSave={saveAction.run}
          onCancel={resetImport}
        />
      )}
      {status.kind === 'saved' && (
        <BatchSaved
          batch={status.batch}
          filledDayCount={effectOf(status.preview).filled.length}
          doneLabel="See my timeline"
          onDone={() => navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true })}
          onReset={resetImport}
        />
      )}
      {(status.kind === 'unchanged' || status.kind === 'failed') && (
        <ImportNotSaved fileName={title} status={status} onReset={resetImport} {...pickerProps} />
      )}
      {['running', 'question', 'review'].includes(status.kind) && (
        <LeaveGuard unsaved prompt={LEAVE_PROMPT} />
      )}
    </>
  );
}
