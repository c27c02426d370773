import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, RowGroup, Section } from '@/components/ui';

export function HelpSettings(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section caption="Help and about">
      <RowGroup>
        <Row
          icon="calculator-outline"
          title="How days are counted"
          detail="Full days, gaps and visa days"
          onPress={() => navigation.navigate('Counting')}
        />
        <Row
          icon="grid-outline"
          title="Add a widget"
          detail="Your count on the home screen"
          onPress={() => navigation.navigate('WidgetHelp')}
        />
        <Row
          icon="lock-closed-outline"
          title="Privacy"
          detail="Your travels stay on this phone"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="information-circle-outline"
          title="About Daymark"
          detail="Version, terms and credits"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
