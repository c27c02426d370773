import { Platform } from 'react-native';
import { createAndroidWidgets } from './android/android-widgets';
import { createIosWidgets } from './ios-widgets';
import type { Widgets } from './widgets.types';

export const phoneWidgets: Widgets = Platform.OS === 'android' ? createAndroidWidgets() : createIosWidgets();
