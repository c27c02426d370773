import { AddStayScreen } from './AddStayScreen';
import { EditStayScreen } from './EditStayScreen';

export const STAY_ROUTES = {
  AddStay: { screen: AddStayScreen, linking: 'stays/new' },
  EditStay: { screen: EditStayScreen, linking: 'stays/:id' },
} as const;
