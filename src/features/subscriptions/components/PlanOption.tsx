import type { ReactNode } from 'react';
import { ChoiceMark, Inline, Pill, Stack, Text, Touchable } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import type { Product, ProductId } from '@/services/billing/billing.types';
import { makeStyles } from '@/theme/use-theme';
import { plural } from '@/utils/format';
import { PRODUCT_TIERS, TIER_NAMES } from '../utils/plans';

interface Props {
  product: Product;
  chosen: boolean;
  onChoose: (id: ProductId) => void;
}

export function PlanOption({ product: { id, price, trialMonths }, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.plan, chosen && styles.chosen]}
      onPress={() => {
        device.tick();
        onChoose(id);
      }}
    >
      <ChoiceMark kind="radio" checked={chosen} />
      <Stack gap={1} grow>
        <Inline gap={6} wrap>
          <Text variant="subtitle">{TIER_NAMES[PRODUCT_TIERS[id]]}</Text>
          {trialMonths > 0 && <Pill label={`${plural(trialMonths, 'month')} free`} tone="success" />}
        </Inline>
        <Text variant="detail">
          {trialMonths > 0 ? 'Trial for new subscribers' : 'No trial, billed today'}
        </Text>
      </Stack>
      <Stack gap={0} align="flex-end">
        <Text variant="figure">{price}</Text>
        <Text variant="small">per year</Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.rowHeight + 6,
    paddingVertical: 10,
    paddingHorizontal: sizes.cardPadding - 2,
    borderRadius: sizes.cardRadius,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
