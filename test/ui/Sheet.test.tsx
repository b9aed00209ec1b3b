import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/contexts/SessionContext';
import { renderWithProviders } from '@/test/support/render';

async function openDialogInSheet() {
  const onCloseSheet = jest.fn();
  const confirmation = {
    title: 'Delete Hawks?',
    message: 'This is permanent.',
    confirmLabel: 'Confirm',
    confirmationText: 'St. Mary’s',
    onConfirm: jest.fn(),
  };
  const { user } = await renderWithProviders(
    <Sheet isOpen title="Team" onClose={onCloseSheet}>
      <ConfirmRow title="Delete" confirmation={confirmation} />
    </Sheet>,
  );
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  return { user, onCloseSheet };
}

test('a dialog hides the sheet below it from screen readers', async () => {
  await openDialogInSheet();

  expect(screen.getByRole('heading', { name: 'Delete Hawks?' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Team' })).toBeNull();
});

test('the Android back button closes only the dialog above a sheet', async () => {
  const { onCloseSheet } = await openDialogInSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByRole('heading', { name: 'Team' })).toBeOnTheScreen();
  expect(onCloseSheet).not.toHaveBeenCalled();
});

test('a typed confirmation ignores case and the kind of apostrophe', async () => {
  const { user } = await openDialogInSheet();

  await user.type(screen.getByLabelText(/to confirm/), "st. mary's");

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

function FollowSheet() {
  const { requireSignIn } = useSession();
  const [isOpen, setIsOpen] = useState(true);

  function closeAndSignIn() {
    setIsOpen(false);
    requireSignIn();
  }

  return (
    <Sheet isOpen={isOpen} title="Team" onClose={() => setIsOpen(false)}>
      <Button label="Follow" onPress={requireSignIn} />
      <Button label="Close and follow" onPress={closeAndSignIn} />
    </Sheet>
  );
}

test('sign-in opens inside the modal of an open sheet', async () => {
  const { user } = await renderWithProviders(<FollowSheet />);

  await user.press(screen.getByRole('button', { name: 'Follow' }));

  expect(screen.getByRole('heading', { name: 'Sign in to Tallyhoop' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('signing in returns to the sheet that asked for it', async () => {
  const { user } = await renderWithProviders(<FollowSheet />);
  await user.press(screen.getByRole('button', { name: 'Follow' }));

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('heading', { name: 'Team' })).toBeOnTheScreen();
});

test('sign-in still opens when the sheet that asked for it closes', async () => {
  const { user } = await renderWithProviders(<FollowSheet />);

  await user.press(screen.getByRole('button', { name: 'Close and follow' }));

  expect(screen.getByRole('heading', { name: 'Sign in to Tallyhoop' })).toBeOnTheScreen();
});
