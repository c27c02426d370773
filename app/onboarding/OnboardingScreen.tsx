import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Text } from '@/components/ui';
import { GlobeScene } from './scenes/GlobeScene';
import { StepFrame } from './StepFrame';

export function OnboardingScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <StepFrame
      scene={<GlobeScene />}
      title="Every day abroad, counted for you"
      actions={
        <>
          <Button label="Get started" onPress={() => navigation.navigate('OnboardingLocation')} />
          <Text variant="small" align="center">
            No account. Your travel stays on this phone.
          </Text>
        </>
      }
    >
      <Text variant="prose">
        Daymark notes which country you’re in each day. It keeps the 330-day count for your US taxes, and
        warns you before a visa limit.
      </Text>
    </StepFrame>
  );
}
