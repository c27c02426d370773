import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, RowGroup, Text, useAction } from '@/components/ui';
import { ConsentButtons } from '@/features/tracking/components/LocationDisclosure';
import { useTrackingService } from '@/features/tracking/hooks/use-tracking';
import { SYSTEM_LABELS } from '@/features/tracking/constants/system-labels';
import { WeeksScene } from './scenes/WeeksScene';
import { StepFrame } from './StepFrame';

export function AlwaysScreen(): ReactNode {
  const navigation = useNavigation();
  const tracking = useTrackingService();
  const openNextStep = (): void => navigation.navigate('OnboardingHome');
  const agree = useAction(() => tracking.requestAccess('always').then(openNextStep));
  return (
    <StepFrame
      step={2}
      scene={<WeeksScene />}
      title="Even on days you never open it"
      actions={<ConsentButtons busy={agree.busy} onAgree={agree.run} onDecline={openNextStep} />}
    >
      <Text variant="prose">
        To count every day, Daymark needs your location in the background, even when the app is closed.
      </Text>
      <RowGroup>
        <Row
          icon="navigate-outline"
          title={`Choose “${SYSTEM_LABELS.alwaysAnswer}”`}
          detail="Your phone asks next"
        />
      </RowGroup>
    </StepFrame>
  );
}
