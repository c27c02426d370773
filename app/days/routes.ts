import { DayScreen } from './DayScreen';
import { ReviewScreen } from './ReviewScreen';

export const DAY_ROUTES = {
  Day: { screen: DayScreen, linking: 'day/:date' },
  Review: { screen: ReviewScreen, linking: 'review' },
} as const;
