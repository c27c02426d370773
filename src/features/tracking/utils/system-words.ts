import { Platform } from 'react-native';

const IOS = {
  whileUsing: 'Allow While Using App',
  alwaysPrompt: ['Keep Only While Using', 'Change to Always Allow'],
  alwaysAnswer: 'Change to Always Allow',
  always: 'Always',
  precise: 'Precise Location',
  locationPage: 'Location',
  servicesSwitch: 'Location Services, under Privacy & Security',
};

const ANDROID: typeof IOS = {
  whileUsing: 'While using the app',
  alwaysPrompt: ['Allow all the time', 'Allow only while using the app'],
  alwaysAnswer: 'Allow all the time',
  always: 'Allow all the time',
  precise: 'Use precise location',
  locationPage: 'Permissions, then Location',
  servicesSwitch: 'Use location',
};

/** What the phone's own prompts and settings call things, so that directions match what the user sees. */
export const SYSTEM_WORDS = Platform.OS === 'android' ? ANDROID : IOS;
