/* eslint-disable @typescript-eslint/no-require-imports -- Some phone libraries throw when a browser loads them. */
import { Platform } from 'react-native';
import type { Services } from '@/services/services.types';
import { start } from '../app/start';
import { sandboxBilling } from './billing/sandbox-billing';
import { exposeConsole } from './console';
import { DevFrame } from './panel/DevFrame';

const services: Services =
  Platform.OS === 'web'
    ? require('./browser/services').browserServices
    : require('@/services/phone-services').phoneServices;

exposeConsole(start({ ...services, billing: sandboxBilling }, DevFrame));
