import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { BackHeader, Row, RowGroup, Screen, Section, Segments } from '@/components/ui';
import { HomeScreenArt } from '@/features/settings/components/HomeScreenArt';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { Steps } from '@/features/settings/components/Steps';
import { WIDGET_STEPS, type Phone } from '@/features/settings/constants/widget-steps';

const PHONES: readonly { value: Phone; label: string }[] = [
  { value: 'iphone', label: 'iPhone' },
  { value: 'android', label: 'Android' },
];

export function WidgetHelpScreen(): ReactNode {
  const [phone, setPhone] = useState<Phone>(Platform.OS === 'android' ? 'android' : 'iphone');
  return (
    <Screen header={<BackHeader title="Add a widget" />}>
      <PageIntro
        art={<HomeScreenArt />}
        title="Your days at a glance"
        message="See your count and your next visa deadline without opening the app. Widgets come with Plus and Premium."
      />
      <Segments label="Kind of phone" options={PHONES} value={phone} onChange={setPhone} />
      <Steps steps={WIDGET_STEPS[phone]} />
      <Section
        caption="Sizes"
        footnote="Widgets update whenever Daymark records a location or you change a day, with no connection needed."
      >
        <RowGroup>
          <Row icon="square-outline" title="Small" detail="Your country and your 330-day count" />
          <Row icon="tablet-landscape-outline" title="Medium" detail="Adds your nearest visa deadline" />
          {phone === 'iphone' && (
            <Row
              icon="lock-closed-outline"
              title="Lock Screen"
              detail="Touch and hold the Lock Screen, then tap Customize"
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
