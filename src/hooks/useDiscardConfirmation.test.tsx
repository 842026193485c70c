import { act } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderScreen';
import { pressButton } from '../../test/userActions';
import { Button } from '../components/common/Button';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDiscardConfirmation } from './useDiscardConfirmation';

function SlowForm({ response }: { response: Promise<void> }) {
  const navigation = useAppNavigation();
  const { leaveScreen } = useDiscardConfirmation({ hasChanges: false });

  async function saveForm() {
    await response;
    leaveScreen(() => navigation.replace('Inbox'));
  }

  return (
    <>
      <Button label="Save" onPress={() => void saveForm()} />
      <Button label="Close" onPress={navigation.goBack} />
    </>
  );
}

test('a save that ends after its form was closed does not replace the tabs', async () => {
  let finishSaving: () => void;
  const response = new Promise<void>((resolve) => (finishSaving = resolve));
  const { getCurrentRoute } = await renderComponent(<SlowForm response={response} />);
  await pressButton('Save');
  await pressButton('Close');

  await act(async () => finishSaving());

  expect(getCurrentRoute().name).toBe('Tabs');
});
