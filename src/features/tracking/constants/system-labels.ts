import { Platform } from 'react-native';

const IOS = {
  whileUsing: 'Allow While Using App',
  alwaysAnswer: 'Change to Always Allow',
  always: 'Always',
  precise: 'Precise Location',
  locationPage: 'Location',
  servicesSwitch: 'Location Services, under Privacy & Security',
};

const ANDROID: typeof IOS = {
  whileUsing: 'While using the app',
  alwaysAnswer: 'Allow all the time',
  always: 'Allow all the time',
  precise: 'Use precise location',
  locationPage: 'Permissions, then Location',
  servicesSwitch: 'Use location',
};

/** The labels of the OS permission prompts and settings, quoted in the app's instructions. */
export const SYSTEM_LABELS = Platform.OS === 'android' ? ANDROID : IOS;
