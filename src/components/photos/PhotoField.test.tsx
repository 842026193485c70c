import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderComponent } from '../../../test/renderScreen';
import { PhotoError } from '../../platform/errors';
import { PhotoField } from './PhotoField';

let platform: FakePlatform;

function ControlledField({ initialPhotos }: { initialPhotos: string[] }) {
  const [photos, setPhotos] = useState(initialPhotos);
  return <PhotoField required maxCount={4} value={photos} onChange={setPhotos} />;
}

function renderField(initialPhotos: string[] = []) {
  return renderComponent(<ControlledField initialPhotos={initialPhotos} />, { platform });
}

async function chooseSource(label: string) {
  fireEvent.press(screen.getByLabelText('Add photo'));
  const action = await screen.findByText(label);
  await act(async () => fireEvent.press(action));
}

function getImages() {
  return screen.queryAllByTestId('photo-image', { includeHiddenElements: true });
}

function getImageUris() {
  return getImages().map((image) => image.props.source.uri);
}

beforeEach(() => {
  platform = createFakePlatform();
});

test('stores a camera photo under a UUID file name', async () => {
  await renderField();

  await chooseSource('Take a photo');

  expect(getImageUris()).toEqual([expect.stringMatching(/photos\/[0-9a-f-]{36}\.jpg$/)]);
});

test('limits the picker to the remaining count', async () => {
  await renderField(['a.jpg', 'b.jpg', 'c.jpg']);

  await chooseSource('Choose from library');

  expect(platform.photos.pickPhotos).toHaveBeenCalledWith('library', 1);
});

test('hides the add button at the maximum count', async () => {
  await renderField(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg']);

  expect(screen.queryByLabelText('Add photo')).toBeNull();
});

test('keeps the readable photos of a selection', async () => {
  platform.photos.pickPhotos.mockResolvedValue(['broken', 'good', 'good']);
  platform.photos.storePhoto.mockRejectedValueOnce(new PhotoError('unreadable'));
  await renderField();

  await chooseSource('Choose from library');

  expect(getImageUris()).toHaveLength(2);
  expect(await screen.findByText(/Couldn't add that photo/)).toBeOnTheScreen();
});

test('offers the library after the camera prompt is declined', async () => {
  platform.permissions.setStatus('camera', 'requestable');
  platform.permissions.setPromptResult('camera', 'blocked');
  await renderField();

  await chooseSource('Take a photo');

  expect(platform.photos.pickPhotos).not.toHaveBeenCalled();
  expect(screen.getByText('Camera access is off. Allow it in Settings.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

test('blocks a required photo with a settings link when both sources are denied', async () => {
  platform.permissions.setStatus('camera', 'blocked');
  platform.permissions.setStatus('photoLibrary', 'blocked');
  await renderField();

  fireEvent.press(screen.getByText('Open Settings'));

  expect(screen.getByLabelText('Add photo')).toBeDisabled();
  expect(platform.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('removes the chosen photo', async () => {
  await renderField(['a.jpg', 'b.jpg']);

  fireEvent.press(screen.getByLabelText('Remove photo 1'));

  expect(getImageUris()).toEqual(['file:///documents/photos/b.jpg']);
});

test("shows an uploaded photo by the server's thumbnail", async () => {
  await renderField(['/media/a.jpg']);

  expect(getImageUris()).toEqual(['https://api.stoopsweep.test/media/a-thumbnail.jpg']);
});

test('pages through full-size photos in the viewer', async () => {
  await renderField(['/media/a.jpg', '/media/b.jpg']);

  fireEvent.press(screen.getByLabelText('View photo 1 of 2'));
  fireEvent.press(screen.getByLabelText('Next photo'));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(getImageUris()).toContain('https://api.stoopsweep.test/media/b.jpg');
});

test('reloads a failed photo when the connection returns', async () => {
  platform.connectivity.setOnline(false);
  await renderField(['/media/a.jpg']);
  fireEvent(getImages()[0]!, 'error');
  expect(getImages()).toHaveLength(0);

  await act(async () => platform.connectivity.setOnline(true));

  expect(getImages()).toHaveLength(1);
});
