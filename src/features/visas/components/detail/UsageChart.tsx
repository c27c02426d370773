import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardHeader, Inline, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { makeStyles, useTheme } from '@/theme/use-theme';
import { formatRange } from '@/utils/format';
import type { RuleStatus } from '../../types/status.types';
import { buildChartData, type Forecast } from '../../utils/chart-data';
import { listChartLabels } from '../../utils/chart-labels';
import { createScale } from '../../utils/chart-layout';
import { getUsedLabel } from '../../utils/describe-status';
import { UsagePlot } from './UsagePlot';

const MARGIN = { left: 30, top: 26, right: 2, bottom: 24 };
/** Wider than any label, so that a label never wraps when its estimated box is too narrow. */
const LABEL_TEXT_WIDTH = 320;

function Legend({ projectedLabel }: { projectedLabel: string }): ReactNode {
  const styles = useStyles();
  return (
    <Inline aria-hidden gap={5}>
      <View style={styles.solidKey} />
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        Recorded
      </Text>
      <Inline gap={3} style={styles.dottedKey}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </Inline>
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {projectedLabel}
      </Text>
    </Inline>
  );
}

/** Charts a rule's count over time, against its limit. */
export function UsageChart({ status, forecast }: { status: RuleStatus; forecast?: Forecast }): ReactNode {
  const styles = useStyles();
  const height = useTheme().isTablet ? 230 : 176;
  const [width, setWidth] = useState(0);
  const { rule, used } = status;
  const data = buildChartData(useLedger(), status, forecast);
  const projectedPeak = Math.max(...data.projected);
  const plot = {
    left: MARGIN.left,
    top: MARGIN.top,
    width: width - MARGIN.left - MARGIN.right,
    height: height - MARGIN.top - MARGIN.bottom,
  };
  const scale = createScale(plot, data.range, Math.max(rule.maxDays, projectedPeak, ...data.recorded));
  const title = getUsedLabel(rule);
  return (
    <Card>
      <CardHeader caption={title}>
        <Legend projectedLabel={forecast ? 'Planned' : 'Projected'} />
      </CardHeader>
      <View
        accessible
        role="img"
        aria-label={`${title}, ${formatRange(data.range)}: ${used} today and up to ${projectedPeak} ahead, against a limit of ${rule.maxDays}.`}
        style={[styles.chart, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {plot.width > 0 && (
          <>
            <UsagePlot data={data} scale={scale} status={status} />
            {listChartLabels(scale, data, status).map(({ kind, text, color, box }, index) => (
              <View key={index} style={[styles.label, kind === 'badge' && styles.badge, box]}>
                <Text
                  variant={kind === 'tick' ? 'small' : 'smallStrong'}
                  color={color}
                  align="center"
                  allowFontScaling={false}
                  style={kind !== 'badge' && styles.labelText}
                >
                  {text}
                </Text>
              </View>
            ))}
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { overflow: 'hidden' },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  labelText: { width: LABEL_TEXT_WIDTH },
  badge: { borderRadius: 11, backgroundColor: colors.heading },
  solidKey: { width: 14, height: 2.5, borderRadius: 2, backgroundColor: colors.chart },
  dottedKey: { marginLeft: 6 },
  dot: { width: 3, height: 2.5, borderRadius: 2, backgroundColor: colors.chart },
}));
