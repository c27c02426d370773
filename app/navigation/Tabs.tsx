import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTheme } from '@/theme/use-theme';
import { CalendarScreen } from '../tabs/CalendarScreen';
import { HomeScreen } from '../tabs/HomeScreen';
import { ReportsScreen } from '../tabs/ReportsScreen';
import { TimelineScreen } from '../tabs/TimelineScreen';
import { VisasScreen } from '../tabs/VisasScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Timeline: { screen: TimelineScreen, linking: 'timeline' },
    Calendar: { screen: CalendarScreen, linking: 'calendar' },
    Visas: { screen: VisasScreen, linking: 'visas' },
    Reports: { screen: ReportsScreen, linking: 'reports' },
  },
}).with(function TabsLayout({ Navigator }): ReactNode {
  const { isTablet } = useTheme();
  return <Navigator screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }} />;
});
