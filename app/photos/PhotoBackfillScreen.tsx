import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { showToast, useAction } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { BatchSaved } from '@/features/imports/components/BatchSaved';
import { BackfillNotSaved } from '@/features/photos/components/BackfillNotSaved';
import { BackfillProgress } from '@/features/photos/components/BackfillProgress';
import { BackfillReview } from '@/features/photos/components/BackfillReview';
import { BackfillStart } from '@/features/photos/components/BackfillStart';
import { useBackfillController } from '@/features/photos/hooks/use-backfill-controller';
import {
  getInitialScope,
  getScopeRanges,
  type ScanScope,
  type ScopeParams,
} from '@/features/photos/utils/scan-scope';
import { PaidGate } from '@/features/subscriptions/components/PaidGate';

function PhotoBackfill({ params }: { params: ScopeParams | undefined }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const controller = useBackfillController();
  const state = useStore(controller.store);
  const { resetBackfill } = controller;
  const [lastScope, setLastScope] = useState<ScanScope>();
  const pickAction = useAction(controller.pickPhotos, 'Those photos couldn’t be opened. Try again.');
  const pickerProps = { isPicking: pickAction.busy, onPick: () => pickAction.run() };

  function startScan(scope: ScanScope): void {
    setLastScope(scope);
    controller
      .scanLibrary(getScopeRanges(ledger, scope))
      .catch(() => showToast('Daymark couldn’t ask for photo access. Try again.'));
  }

  switch (state.kind) {
    case 'idle':
      return (
        <BackfillStart
          initialScope={lastScope ?? getInitialScope(ledger, params)}
          {...pickerProps}
          onScan={startScan}
        />
      );
    case 'scanning':
      return <BackfillProgress progress={state.progress} onCancel={resetBackfill} />;
    case 'review':
      return <BackfillReview state={state} controller={controller} />;
    case 'saved':
      return (
        <BatchSaved
          batch={state.batch}
          filledDayCount={state.filledDayCount}
          doneLabel="Done"
          onDone={() => navigation.goBack()}
          onReset={resetBackfill}
        />
      );
    default:
      return <BackfillNotSaved state={state} {...pickerProps} onReset={resetBackfill} />;
  }
}

export function PhotoBackfillScreen({ route }: StaticScreenProps<ScopeParams | undefined>): ReactNode {
  return (
    <PaidGate>
      <PhotoBackfill params={route.params} />
    </PaidGate>
  );
}
