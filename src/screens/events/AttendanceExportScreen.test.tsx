import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildId } from '../../../test/factories/ids';
import { renderScreen } from '../../../test/renderScreen';

const EXPORT_ROUTE = 'GET /groups/:id/attendance.csv';

function renderExportScreen() {
  return renderScreen('AttendanceExport', { groupId: buildId(1) });
}

function exportRange(startDate: string, endDate: string) {
  for (const [name, date] of [
    [/^From/, startDate],
    [/^To/, endDate],
  ] as const) {
    fireEvent.press(screen.getByRole('button', { name }));
    fireEvent.changeText(screen.getByLabelText('Date picker'), date);
  }
  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
}

it.each(['Date,Zoë\r\n', '\uFEFFDate,Zoë\r\n'])(
  'shares the response %j with one byte order mark',
  async (response) => {
    const { api, platform } = await renderExportScreen();
    api.on(EXPORT_ROUTE, response);

    exportRange('2026-09-01', '2026-12-31');

    await waitFor(() =>
      expect(platform.sharing.shareFile).toHaveBeenCalledWith({
        fileName: 'attendance-2026-09-01-to-2026-12-31.csv',
        mimeType: 'text/csv',
        content: '\uFEFFDate,Zoë\r\n',
      }),
    );
  },
);

it('refuses a range that ends before it starts', async () => {
  await renderExportScreen();

  exportRange('2026-12-31', '2026-09-01');

  expect(screen.getByText('Choose a date on or after the first one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

it("does not share a captive portal's page", async () => {
  const { api, platform } = await renderExportScreen();
  api.on(EXPORT_ROUTE, '<html>Sign in to Wi-Fi</html>');

  exportRange('2026-09-01', '2026-12-31');

  await screen.findByText(/^Can't reach Stoopsweep/);
  expect(platform.sharing.shareFile).not.toHaveBeenCalled();
});
