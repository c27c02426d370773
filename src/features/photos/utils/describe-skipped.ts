import type { IconName } from '@/components/ui';
import type { SkipCounts, SkipReason } from '../types/backfill.types';

interface ReasonText {
  icon: IconName;
  /** Follows a number: "3 with no location". */
  label: string;
  explanation: string;
}

const REASON_TEXTS: Record<SkipReason, ReasonText> = {
  implausible: {
    icon: 'airplane-outline',
    label: 'too far away',
    explanation:
      'You couldn’t have been there at that time. Pictures that other people sent you often end up here.',
  },
  withheld: {
    icon: 'eye-off-outline',
    label: 'with a hidden location',
    explanation: 'Your phone removed the location before Daymark could read it.',
  },
  noLocation: {
    icon: 'location-outline',
    label: 'with no location',
    explanation:
      'Screenshots, most pictures from chats, and photos taken with the camera’s location off have none.',
  },
  noTime: {
    icon: 'calendar-clear-outline',
    label: 'with no date',
    explanation: 'Scanned and edited pictures can lose the date they were taken.',
  },
  future: {
    icon: 'time-outline',
    label: 'dated in the future',
    explanation: 'The camera’s clock was probably wrong.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    label: 'that couldn’t be read',
    explanation: 'The file is damaged, or was deleted during the scan.',
  },
  alreadyRecorded: {
    icon: 'checkmark-done-outline',
    label: 'not needed',
    explanation: 'Your history already covers that time, or you corrected that day yourself.',
  },
};

/** Returns the reasons that apply to at least one photo, in display order. */
export function describeSkipped(skipCounts: SkipCounts): (ReasonText & { photoCount: number })[] {
  return (Object.keys(REASON_TEXTS) as SkipReason[])
    .map((reason) => ({ ...REASON_TEXTS[reason], photoCount: skipCounts[reason] ?? 0 }))
    .filter(({ photoCount }) => photoCount > 0);
}
