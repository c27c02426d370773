import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StayForm } from '@/features/stays/components/StayForm';
import { isCountryCode } from '@/utils/countries';
import { parseIso } from '@/utils/day';

type Props = StaticScreenProps<{ country?: string; start?: string; end?: string } | undefined>;

export function AddStayScreen({ route }: Props): ReactNode {
  const { country = '', start = '', end = '' } = route.params ?? {};
  return (
    <StayForm
      title="Add a stay"
      initial={{
        country: isCountryCode(country) ? country : undefined,
        start: parseIso(start) ?? undefined,
        end: parseIso(end) ?? undefined,
      }}
    />
  );
}
