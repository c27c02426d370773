import type { FilePicker } from '@/services/file-picker/file-picker.types';

export const browserFilePicker: FilePicker = {};
