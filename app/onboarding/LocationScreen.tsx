import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/components/ui';
import { ConsentButtons, LocationDisclosure } from '@/features/tracking/components/LocationDisclosure';
import { useTracking, useTrackingService } from '@/features/tracking/hooks/use-tracking';
import { PositionScene } from './scenes/PositionScene';
import { StepFrame } from './StepFrame';

export function LocationScreen(): ReactNode {
  const navigation = useNavigation();
  const tracking = useTrackingService();
  const { access } = useTracking();

  const agree = useAction(async () => {
    await tracking.setOn(true);
    const { level } = await tracking.requestAccess('while-using');
    navigation.navigate(level === 'while-using' ? 'OnboardingAlways' : 'OnboardingHome');
  });
  const decline = useAction(async () => {
    // The OS permission survives "Delete all data", so declining must disable tracking explicitly.
    if (access.level !== 'none') await tracking.setOn(false);
    navigation.navigate('OnboardingHome');
  });

  return (
    <StepFrame
      step={1}
      scene={<PositionScene />}
      title="Let location keep count"
      actions={<ConsentButtons busy={agree.busy} onAgree={agree.run} onDecline={decline.run} />}
    >
      <LocationDisclosure />
    </StepFrame>
  );
}
