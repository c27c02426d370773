import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, Button, Icon, Row, useAction } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';
import { useVisasService } from '../../hooks/use-visas';
import type { RuleStatus } from '../../types/status.types';
import { describeUnknown } from '../../utils/describe-rule';
import { describeOverstay, describeWorstCase } from '../../utils/describe-status';

/** Reports an inactive rule, an overstay and unknown days. */
export function StatusNotices({ status }: { status: RuleStatus }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const visas = useVisasService();
  const { rule, urgency, inArea, overAtMidnight, presumedDays } = status;
  const unknownDays = describeUnknown(status);
  const activate = useAction(() => visas.save({ ...rule, active: true }, rule.id));
  return (
    <>
      {!rule.active && (
        <Banner
          tone="neutral"
          title="This rule isn’t active"
          message="It stays off Home, sends no alerts and doesn’t check planned trips."
        >
          <Button
            label="Make it active"
            variant="secondary"
            busy={activate.busy}
            onPress={() => activate.run()}
          />
        </Banner>
      )}
      {urgency === 'over' && !overAtMidnight && (
        <Banner tone="danger" {...describeOverstay(status)}>
          {presumedDays > 0 && (
            <Button
              label={inArea ? 'Left already? Add a stay' : 'Left sooner? Add a stay'}
              variant="secondary"
              onPress={() => navigation.navigate('AddStay')}
            />
          )}
        </Banner>
      )}
      {unknownDays !== null && (
        <Row
          leading={<Icon name="alert-circle" size={21} color="warning" />}
          title={unknownDays}
          detail={describeWorstCase(status)}
          style={styles.warning}
          onPress={() => navigation.navigate('Review')}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  warning: { borderRadius: sizes.cardRadius, backgroundColor: colors.warningTint },
}));
