import type { Printer } from '@/services/printer/printer.types';

export const browserPrinter: Printer = {};
