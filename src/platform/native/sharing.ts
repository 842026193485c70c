import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../types';

/** Characters with a meaning in a path or a file URI. */
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|#%]/g;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeSharing: SharingAdapter = {
  async shareText({ message, url }) {
    // Android ignores the `url` option, so the link is part of the message.
    await Share.share({ message: url ? `${message}\n${url}` : message });
  },

  async shareFile({ fileName, mimeType, content }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName.replace(RESERVED_CHARACTER_PATTERN, '-'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
