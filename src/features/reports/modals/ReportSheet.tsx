import { useState, type ReactNode } from 'react';
import { Banner, Button, Row, RowGroup, Sheet, useAction } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useServices } from '@/providers/services.context';
import { formatRange } from '@/utils/format';
import { FormatTile } from '../components/FormatTile';
import { deleteReport } from '../services/reports.service';
import type { Report } from '../types/report.types';
import { formatCreatedAt, getFileExtension } from '../utils/describe-report';

interface Props {
  report: Report;
  onDeleted: () => void;
  onClose: () => void;
}

/** Shares or deletes a saved report. */
export function ReportSheet({ report, onDeleted, onClose }: Props): ReactNode {
  const { db } = useCore();
  const { clock, exports: files } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const shareAction = useAction(() => files.share(report.path), 'That couldn’t be shared. Try again.');
  const deleteAction = useAction(async () => {
    await deleteReport(db, files, report);
    onDeleted();
    onClose();
  }, 'That couldn’t be deleted. Try again.');

  const footer = isConfirming ? (
    <>
      <Button
        label="Delete file"
        variant="danger"
        busy={deleteAction.busy}
        onPress={() => deleteAction.run()}
      />
      <Button label="Keep it" variant="secondary" onPress={() => setIsConfirming(false)} />
    </>
  ) : (
    <>
      <Button
        label="Share again"
        icon="share-outline"
        busy={shareAction.busy}
        onPress={() => shareAction.run()}
      />
      <Button label="Delete" icon="trash-outline" variant="secondary" onPress={() => setIsConfirming(true)} />
    </>
  );
  return (
    <Sheet caption="Past report" title={report.title} footer={footer} onClose={onClose}>
      <RowGroup>
        <Row
          leading={<FormatTile extension={getFileExtension(report)} />}
          title={formatRange({ start: report.rangeStart, end: report.rangeEnd })}
          detail={`Made ${formatCreatedAt(report, clock)}`}
        />
      </RowGroup>
      {isConfirming && (
        <Banner
          tone="danger"
          title="Delete this file?"
          message="Your travel history stays, and so does any copy you have already shared."
        />
      )}
    </Sheet>
  );
}
