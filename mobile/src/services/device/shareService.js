import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { SHARED_DIRECTORY_NAME } from './fileService';

export const shareService = {
  shareText: ({ message }) => Share.open({ message, failOnCancel: false }),

  // The receiving app may read the file after the sheet closes, so it stays until sign-out.
  async shareFile({ fileName, contents, mimeType }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
