import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

export const shareService = {
  shareText: ({ message }) => Share.open({ message, failOnCancel: false }),

  // The receiving app may read the file after the sheet closes, so it stays in the cache directory.
  async shareFile({ fileName, contents, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(contents);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
