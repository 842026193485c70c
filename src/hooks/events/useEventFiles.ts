import { useState } from 'react';

import { getErrorMessage, getMessageForCode } from '../../api/errorMessages';
import {
  type EventSummary,
  type ExportGroupAttendanceApiArg,
  generatedApi,
} from '../../api/generated/endpoints';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { useAppDispatch } from '../../store/hooks';
import { getWallClockDate } from '../../utils/eventTime';

const DOWNLOAD_OPTIONS = { forceRefetch: true, subscribe: false };

const FILE_FORMATS = {
  ics: { mimeType: 'text/calendar', prefix: '', errorTitle: "Couldn't add this to your calendar" },
  // Decoding the response can drop the byte order mark, without which Excel garbles accents.
  csv: { mimeType: 'text/csv', prefix: '\uFEFF', errorTitle: "Couldn't export attendance" },
};

interface EventFiles {
  isDownloading: boolean;
  shareCalendarFile: (event: EventSummary) => Promise<void>;
  shareEventAttendance: (event: EventSummary) => Promise<void>;
  shareGroupAttendance: (request: ExportGroupAttendanceApiArg) => Promise<void>;
}

/** Downloads a file into the system share sheet. A failure goes to `onError`, or else to a toast. */
export function useEventFiles(onError?: (message: string) => void): EventFiles {
  const dispatch = useAppDispatch();
  const { sharing } = usePlatform();
  const { showToast } = useToast();
  const [isDownloading, setIsDownloading] = useState(false);
  const { exportEventCalendar, exportEventAttendance, exportGroupAttendance } =
    generatedApi.endpoints;

  async function shareDownload(
    download: { unwrap: () => Promise<unknown> },
    baseName: string,
    extension: keyof typeof FILE_FORMATS,
  ): Promise<void> {
    const { mimeType, prefix, errorTitle } = FILE_FORMATS[extension];
    const showError =
      onError ?? ((message) => showToast({ variant: 'error', title: errorTitle, message }));
    setIsDownloading(true);
    try {
      // `trimStart` also removes a byte order mark that survived.
      const text = String(await download.unwrap()).trimStart();
      const isCaptivePortalPage = text.startsWith('<');
      if (isCaptivePortalPage) showError(getMessageForCode('invalid_response'));
      else
        await sharing.shareFile({
          fileName: `${baseName}.${extension}`,
          mimeType,
          content: prefix + text,
        });
    } catch (error) {
      showError(getErrorMessage(error));
    }
    setIsDownloading(false);
  }

  return {
    isDownloading,
    shareCalendarFile: ({ id, startsAt }) =>
      shareDownload(
        dispatch(exportEventCalendar.initiate({ eventId: id }, DOWNLOAD_OPTIONS)),
        `cleanup-${getWallClockDate(startsAt)}`,
        'ics',
      ),
    shareEventAttendance: ({ id, startsAt }) =>
      shareDownload(
        dispatch(exportEventAttendance.initiate({ eventId: id }, DOWNLOAD_OPTIONS)),
        `attendance-${getWallClockDate(startsAt)}`,
        'csv',
      ),
    shareGroupAttendance: (request) =>
      shareDownload(
        dispatch(exportGroupAttendance.initiate(request, DOWNLOAD_OPTIONS)),
        `attendance-${request.startDate}-to-${request.endDate}`,
        'csv',
      ),
  };
}
