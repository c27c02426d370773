import { useState, type ReactNode } from 'react';
import { CountryPicker, Flag, Row, showToast, useAction } from '@/components/ui';
import { countryInSentence, countryName, type CountryCode } from '@/utils/countries';
import { useSetting, useSettingsService } from '../hooks/use-settings';

export function HomeCountryRow(): ReactNode {
  const settings = useSettingsService();
  const home = useSetting('homeCountry');
  const [picking, setPicking] = useState(false);
  const choose = useAction(async (homeCountry: CountryCode) => {
    setPicking(false);
    if (homeCountry === home) return;
    await settings.update({ homeCountry });
    showToast(`Now counting days outside ${countryInSentence(homeCountry)}`, () =>
      settings.update({ homeCountry: home }),
    );
  });
  return (
    <>
      <Row
        icon="home-outline"
        title="Home country"
        detail={countryName(home)}
        trailing={<Flag code={home} size={26} />}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CountryPicker
          title="Home country"
          selected={[home]}
          suggested={['US']}
          onPick={choose.run}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
