import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createTestStore } from '../../test/environment';
import { buildClaimedReport, buildReportItem, REPORT_ID } from '../../test/factories/reports';
import { buildRecording } from '../../test/factories/routes';
import { USER_ID } from '../../test/factories/users';
import { createFakeApi } from '../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { renderScreen } from '../../test/renderScreen';
import { pressButton } from '../../test/userActions';
import { readRecording, writeRecording } from '../recording/recordingStorage';
import { readAccountSection } from '../storage/accountStorage';
import { readQueueItems, writeQueueItem } from './queueStorage';

function createOfflineOptions() {
  const api = createFakeApi();
  api.on('GET /reports/:id', buildClaimedReport());
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);
  return { api, platform };
}

async function takePhoto(buttonName = 'Add photo') {
  await pressButton(buttonName);
  await pressButton('Take a photo');
}

async function fillCleanup() {
  await renderScreen('LogCleanup', undefined, createOfflineOptions());
  await pressButton('More bags');
}

async function chooseReportSize(reportId?: string) {
  await renderScreen('ReportTrash', { reportId }, createOfflineOptions());
  await fireEventAsync.press(screen.getByRole('radio', { name: /^Large/ }));
}

async function fillReport() {
  await chooseReportSize();
  await takePhoto();
}

async function fillReportCleanup() {
  await renderScreen('ReportCleanup', { reportId: REPORT_ID }, createOfflineOptions());
  await pressButton('More bags');
  await takePhoto('Add after photo');
}

async function fillRoute() {
  await writeRecording(USER_ID, buildRecording('finished', 300));
  await renderScreen('SaveRoute', undefined, createOfflineOptions());
  await takePhoto();
}

/** Leaves storage as a process does that is killed after the press's writes, before its removals. */
async function pressWithoutRemovals(buttonName: string | RegExp) {
  const multiRemove = jest.mocked(AsyncStorage.multiRemove);
  await multiRemove.withImplementation(
    async () => {},
    () => pressButton(buttonName),
  );
}

async function restartAndCountRecords() {
  await screen.unmountAsync();
  await createTestStore(createOfflineOptions());
  const keys = Object.keys(await readAccountSection(USER_ID, 'values'));
  return {
    itemCount: (await readQueueItems(USER_ID)).length,
    draftCount: keys.filter((key) => key.includes('Draft')).length,
    hasRecording: (await readRecording(USER_ID)) !== null,
  };
}

describe.each([
  ['cleanup', fillCleanup],
  ['report', fillReport],
  ['report cleanup', fillReportCleanup],
  ['route', fillRoute],
])('Save of a %s', (_name, fillForm) => {
  const saveButtonName = /^(Save ·|Send report)/;

  test('killed after the queue write leaves only the queue item', async () => {
    await fillForm();

    await pressWithoutRemovals(saveButtonName);

    expect(await restartAndCountRecords()).toEqual({
      itemCount: 1,
      draftCount: 0,
      hasRecording: false,
    });
  });

  test('killed before the queue write keeps the draft', async () => {
    await fillForm();
    const saveButton = await screen.findByRole('button', { name: saveButtonName });

    await jest.mocked(AsyncStorage.setItem).withImplementation(
      () => new Promise(() => {}),
      async () => act(async () => void fireEvent.press(saveButton)),
    );

    expect(await restartAndCountRecords()).toMatchObject({ itemCount: 0, draftCount: 1 });
  });
});

test('Start route killed before the draft is removed leaves the bags only in the route', async () => {
  await fillCleanup();
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Route' }));

  await pressWithoutRemovals('Start route');

  expect(await restartAndCountRecords()).toEqual({
    itemCount: 0,
    draftCount: 1,
    hasRecording: true,
  });
  expect(await readAccountSection(USER_ID, 'values')).toHaveProperty('routeDraft');
});

test('a new draft with the same values as a queued cleanup is kept', async () => {
  await fillCleanup();
  await pressButton('Save · +10 points');
  await screen.unmountAsync();

  await fillCleanup();

  expect(await restartAndCountRecords()).toMatchObject({ itemCount: 1, draftCount: 1 });
});

test('the unsaved correction of a refused report is kept', async () => {
  await writeQueueItem(USER_ID, buildReportItem({ refusalCode: 'outside_region' }));

  await chooseReportSize(REPORT_ID);

  expect(await restartAndCountRecords()).toMatchObject({ itemCount: 1, draftCount: 1 });
});
