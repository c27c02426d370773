import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Flag, GapTile, IconTile, Row, Section } from '@/components/ui';
import { toIso } from '@/utils/day';
import { formatRange } from '@/utils/format';
import type { Checks } from '../types/filing.types';
import { listFindings, type Finding, type FindingKind } from '../utils/checks';
import { PagedRows } from './PagedRows';

const TILES: Record<FindingKind, ReactNode> = {
  gap: <GapTile />,
  'before-record': <IconTile name="time-outline" tone="neutral" />,
  'travel-day': <IconTile name="airplane-outline" tone="warning" />,
  'possible-travel-day': <IconTile name="airplane-outline" tone="warning" />,
  claimable: <IconTile name="boat-outline" />,
  cuba: <Flag code="CU" size={40} />,
};

function isMissingData({ kind }: Finding): boolean {
  return kind === 'gap' || kind === 'before-record';
}

/** Lists the findings of `checks`. Each row opens the screen that corrects it. */
export function FindingsSection({ checks }: { checks: Checks }): ReactNode {
  const navigation = useNavigation();
  const findings = listFindings(checks);
  const hasGaps = checks.gaps.length > 0;
  if (findings.length === 0) return null;

  function openEditor(finding: Finding): void {
    const dates = { start: toIso(finding.start), end: toIso(finding.end) };
    if (isMissingData(finding)) navigation.navigate('AddStay', dates);
    else navigation.navigate('Day', { date: dates.start });
  }

  return (
    <Section
      caption="To check before filing"
      footnote={hasGaps ? 'You can export with gaps. Your summary will then say “gaps present”.' : undefined}
    >
      <PagedRows
        items={findings}
        renderRow={(finding) => (
          <Row
            key={`${finding.kind}-${finding.start}`}
            testID="finding"
            leading={TILES[finding.kind]}
            title={formatRange(finding)}
            detail={isMissingData(finding) ? `${finding.message} Add where you were.` : finding.message}
            onPress={() => openEditor(finding)}
          />
        )}
      />
      {hasGaps && (
        <Button
          label="Quick ways to fill gaps"
          variant="secondary"
          onPress={() => navigation.navigate('Review')}
        />
      )}
    </Section>
  );
}
