import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { entries } from '../../../test/fakes/fakeFileSystem';
import { nativeSharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a link as part of the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText({ message: 'Join us', url: 'stoopsweep://events/7' });

  expect(share).toHaveBeenCalledWith({ message: 'Join us\nstoopsweep://events/7' });
});

test('shares generated content as a file', async () => {
  await nativeSharing.shareFile({ fileName: 'hours.csv', mimeType: 'text/csv', content: 'Zoë,2' });

  expect(entries.get('file:///cache/shared/hours.csv')).toBe('Zoë,2');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/hours.csv', {
    mimeType: 'text/csv',
  });
});

test('replaces path characters in the file name', async () => {
  await nativeSharing.shareFile({
    fileName: 'Sweep 3/14 #2.csv',
    mimeType: 'text/csv',
    content: '',
  });

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe('file:///cache/shared/Sweep 3-14 -2.csv');
});

test('deletes the shared files, idempotently', async () => {
  await nativeSharing.shareFile({ fileName: 'hours.csv', mimeType: 'text/csv', content: 'Zoë,2' });

  await nativeSharing.deleteSharedFiles();
  await nativeSharing.deleteSharedFiles();

  expect(entries.size).toBe(0);
});
