import { AddPlanScreen } from './AddPlanScreen';
import { AddVisaRuleScreen } from './AddVisaRuleScreen';
import { EditPlanScreen } from './EditPlanScreen';
import { EditVisaRuleScreen } from './EditVisaRuleScreen';
import { VisaPresetsScreen } from './VisaPresetsScreen';
import { VisaRuleScreen } from './VisaRuleScreen';

export const VISA_ROUTES = {
  VisaPresets: { screen: VisaPresetsScreen, linking: 'visas/presets' },
  AddVisaRule: { screen: AddVisaRuleScreen, linking: 'visas/new' },
  VisaRule: { screen: VisaRuleScreen, linking: 'visas/rule/:id' },
  EditVisaRule: { screen: EditVisaRuleScreen, linking: 'visas/rule/:id/edit' },
  AddPlan: { screen: AddPlanScreen, linking: 'visas/plans/new' },
  EditPlan: { screen: EditPlanScreen, linking: 'visas/plans/:id' },
} as const;
