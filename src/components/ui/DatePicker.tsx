import type { ReactNode } from 'react';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { useServices } from '@/providers/services.context';
import { dayOf, partsOf, type Day } from '@/utils/day';

registerTranslation('en', en);

interface Props {
  label: string;
  value: Day | undefined;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

function toLocalDate(day: Day | undefined): Date | undefined {
  if (day === undefined) return undefined;
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date);
}

function fromLocalDate(date: Date): Day {
  // eslint-disable-next-line no-restricted-properties -- The picker made this date in the same cached zone.
  return dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** A calendar to pick one date from, shown for as long as it is rendered. */
export function DatePicker({ label, value, min, max, onPick, onClose }: Props): ReactNode {
  const { device } = useServices();
  function pick({ date }: { date: Date | undefined }): void {
    onClose();
    if (date) onPick(fromLocalDate(date));
  }
  return (
    <DatePickerModal
      visible
      locale="en"
      mode="single"
      label={label}
      saveLabel="Done"
      inputEnabled={false}
      presentationStyle="pageSheet"
      startWeekOnMonday={device.weekStart() === 1}
      date={toLocalDate(value)}
      validRange={{ startDate: toLocalDate(min), endDate: toLocalDate(max) }}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}
