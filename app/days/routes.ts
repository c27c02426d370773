import { DayScreen } from './DayScreen';
import { ReviewScreen } from './ReviewScreen';

export const DAY_ROUTES = {
  Day: {
    screen: DayScreen,
    linking: 'day/:date',
    options: { presentation: 'transparentModal', animation: 'fade' },
  },
  Review: { screen: ReviewScreen, linking: 'review' },
} as const;
