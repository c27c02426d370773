import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createQueue } from '@/utils/queue';
import { clearPrintCache } from '../exports/phone-files';
import { PAPER, type Printer } from './printer.types';

const { width, height, margin } = PAPER;

// Each job clears the cache when it ends, so two must not overlap.
const enqueue = createQueue();

export const phonePrinter: Printer = {
  toPdf: (html) =>
    enqueue(async () => {
      try {
        const { uri } = await printToFileAsync({
          html,
          width,
          height,
          // For iOS. Android takes its margins from the document's `@page` rule.
          margins: { top: margin, right: margin, bottom: margin, left: margin },
          // Android would otherwise scale the text by the phone's font size setting.
          textZoom: 100,
        });
        return await new File(uri).bytes();
      } finally {
        clearPrintCache();
      }
    }),
};
