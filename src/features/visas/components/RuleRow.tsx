import type { ReactNode } from 'react';
import { Flag, Row } from '@/components/ui';
import type { RuleFields } from '../types/rule.types';
import { areaFlag } from '../utils/area';
import { describeLimit } from '../utils/describe-rule';

interface Props {
  rule: RuleFields;
  /** Defaults to the rule's limit. */
  detail?: string;
  onPress: () => void;
}

export function RuleRow({ rule, detail, onPress }: Props): ReactNode {
  return (
    <Row
      leading={<Flag code={areaFlag(rule)} size={40} />}
      title={rule.name}
      detail={detail ?? describeLimit(rule)}
      onPress={onPress}
    />
  );
}
