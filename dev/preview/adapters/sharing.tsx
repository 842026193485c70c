import type { SharingAdapter } from '../../../src/platform/types';
import { showSystemDialog } from '../device/SystemDialog';

export const browserSharing: SharingAdapter = {
  async shareText({ message, url }) {
    const text = url ? `${message}\n${url}` : message;
    const action = await showSystemDialog({
      title: 'Share',
      actions: ['Close', 'Copy'],
      children: <p className="shared-text">{text}</p>,
    });
    if (action === 'Copy') await navigator.clipboard.writeText(text);
  },

  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A download belongs to the user, and the preview keeps no copy.
  deleteSharedFiles: () => Promise.resolve(),
};
