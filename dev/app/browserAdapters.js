import { AppError } from '@toran/mobile/src/services/errors';
import { Asset } from 'expo-asset';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { INDIC_FONT_CSS } from './browserFonts.js';

const fileService = {
  async uploadFile({ uri, url, headers, onProgress }) {
    const body = await (await fetch(uri)).blob();
    const response = await fetch(url, { method: 'PUT', headers, body }).catch(() => null);
    if (!response?.ok) throw new AppError('UPLOAD_FAILED');
    onProgress?.(1);
  },
  deleteFile: async uri => URL.revokeObjectURL(uri),
  async deleteTemporaryFiles() {},
  readAssetText: async assetModule => (await fetch(Asset.fromModule(assetModule).uri)).text(),
};

const shareService = {
  shareText: ({ message }) => navigator.clipboard.writeText(message),
  async shareFile({ fileName, contents, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

// A browser cannot block screen capture.
const screenCaptureGuard = { async preventCapture() {}, async allowCapture() {} };

export const deviceAdapters = {
  persistence: browserLocalPersistence,
  fileService,
  shareService,
  screenCaptureGuard,
  SheetTextInput: TextInput,
};

// A phone grows a multiline TextInput with its text, and detaches the screens of inactive tabs.
const PHONE_BEHAVIOR_CSS = `
  textarea { field-sizing: content }
  [style*='z-index: -1'] [aria-hidden='true'] { visibility: hidden }
`;
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>${PHONE_BEHAVIOR_CSS}${INDIC_FONT_CSS}</style>`
);
