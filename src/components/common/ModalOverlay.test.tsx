import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';

function OverlayWithLink() {
  const navigation = useAppNavigation();
  return (
    <ModalOverlay aria-label="Overlay" onRequestClose={jest.fn()}>
      <Button label="Open the inbox" onPress={() => navigation.navigate('Inbox')} />
    </ModalOverlay>
  );
}

test('does not cover a screen that opens above its owner', async () => {
  await renderComponent(<OverlayWithLink />);

  await pressButton('Open the inbox');

  expect(screen.queryByText('Open the inbox', { includeHiddenElements: true })).toBeNull();
});
