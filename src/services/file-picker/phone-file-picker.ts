import type { FilePicker } from './file-picker.types';

export const phoneFilePicker: FilePicker = {};
