import { phoneServices } from '@/services/phone-services';
import { start } from './app/start';

start(phoneServices);
