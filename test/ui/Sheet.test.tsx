import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { Sheet } from '@/components/ui/Sheet';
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
