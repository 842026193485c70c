import { getErrorMessage } from '../api/errorMessages';
import { useGetServerConfigQuery } from '../api/generated/endpoints';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';

interface SharedLink {
  /** A deep link path, such as `events/<id>`. */
  path: string;
  message: string;
}

/** Shares the server's landing page for `path`, because chat apps do not link the app's scheme. */
export function useShareLink(): (link: SharedLink) => Promise<void> {
  const { apiUrl, sharing } = usePlatform();
  const { showToast } = useToast();
  const { data: config } = useGetServerConfigQuery();
  const publicUrl = (config?.publicUrl ?? apiUrl).replace(/\/$/, '');

  return async function shareLink({ path, message }) {
    try {
      await sharing.shareText({ message, url: `${publicUrl}/share/${path}` });
    } catch (error) {
      showToast({ variant: 'error', title: "Couldn't share", message: getErrorMessage(error) });
    }
  };
}
