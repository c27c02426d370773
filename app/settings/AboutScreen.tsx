import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, Card, Logo, Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { useServices } from '@/providers/services.context';

export function AboutScreen(): ReactNode {
  const navigation = useNavigation();
  const { device } = useServices();
  return (
    <Screen header={<BackHeader title="About" />}>
      <PageIntro art={<Logo size={72} />} title="Daymark" message={`Version ${device.appVersion}`} />
      <Card>
        <Text variant="prose">
          A daymark is a tower that sailors steer by in daylight. This one keeps track of where you have been,
          counts your days abroad and tells you when it’s time to move on.
        </Text>
      </Card>
      <Section caption="Legal" footnote="Map data © OpenStreetMap contributors.">
        <RowGroup>
          <Row
            icon="lock-closed-outline"
            title="Privacy"
            detail="What is stored, and where"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="reader-outline"
            title="Terms"
            detail="Using Daymark, and subscriptions"
            onPress={() => navigation.navigate('Terms')}
          />
          <Row
            icon="ribbon-outline"
            title="Third-party notices"
            detail="Map data, artwork and open source"
            onPress={() => navigation.navigate('Notices')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
