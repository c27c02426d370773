import { AddStayScreen } from './AddStayScreen';
import { EditStayScreen } from './EditStayScreen';
import { StaysScreen } from './StaysScreen';

export const STAY_ROUTES = {
  Stays: { screen: StaysScreen, linking: 'stays' },
  AddStay: { screen: AddStayScreen, linking: 'stays/new' },
  EditStay: { screen: EditStayScreen, linking: 'stays/:id' },
} as const;
