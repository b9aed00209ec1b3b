import { zodResolver } from '@hookform/resolvers/zod';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { ChipListField } from '@/components/ui/form/ChipListField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { useApiClient } from '@/contexts/ApiClientContext';
import type { FakeRoutes, RecordedRequest } from '@/test/support/fakeApi';
import { renderWithProviders } from '@/test/support/render';

const emailSchema = z.email('Enter an e-mail address.');
const formSchema = z.object({
  name: z.string().min(1, 'Enter a name.'),
  emails: emailSchema.array(),
});

function ClubForm() {
  const api = useApiClient();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', emails: [] },
  });

  async function saveClub(values: z.output<typeof formSchema>) {
    await api.post('/clubs', values);
    router.replace('/saved');
  }

  return (
    <FormScreen title="Club" form={form} onSubmit={saveClub} submitLabel="Save">
      <TextField control={form.control} name="name" label="Name" />
      <ChipListField
        control={form.control}
        name="emails"
        label="E-mails"
        addLabel="Add e-mail"
        itemSchema={emailSchema}
        maxCount={2}
      />
    </FormScreen>
  );
}

async function renderFilledForm(response: FakeRoutes[string] = { status: 201, body: {} }) {
  const view = await renderWithProviders(<ClubForm />, {
    isSignedIn: true,
    routes: { 'POST /clubs': response },
  });
  await view.user.type(screen.getByLabelText('Name'), 'Hawks');
  return view;
}

const getSaveRequests = (requests: RecordedRequest[]) =>
  requests.filter(({ route }) => route === 'POST /clubs');
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

test('invalid input is shown at its field and not sent', async () => {
  const { user, requests } = await renderWithProviders(<ClubForm />);

  await user.press(getSaveButton());

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a successful save leaves the screen without a question', async () => {
  const { user, getPathname } = await renderFilledForm();

  await user.press(getSaveButton());

  await waitFor(() => expect(getPathname()).toBe('/saved'));
});

test('an API error that names a field is shown at that field', async () => {
  const body = {
    errorCode: 'invalid_input',
    field: 'emails.0',
    message: 'That domain is unknown.',
  };
  const { user } = await renderFilledForm({ status: 422, body });

  await user.press(getSaveButton());

  expect(await screen.findByText('That domain is unknown.')).toBeOnTheScreen();
  expect(screen.getByText('Check the fields marked in red.')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  const { user } = await renderFilledForm('networkError');

  await user.press(getSaveButton());

  expect(await screen.findByText(/Can't reach Tallyhoop/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hawks');
});

test('two taps in one frame send one request', async () => {
  const { requests } = await renderFilledForm(() => new Promise(() => {}));
  const saveButton = getSaveButton();

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(getSaveRequests(requests)).toHaveLength(1);
});

test('saving is disabled while offline', async () => {
  await renderFilledForm();

  act(() => onlineManager.setOnline(false));

  expect(getSaveButton()).toBeDisabled();
});

test('leaving with unsaved input asks first', async () => {
  const { user, getPathname } = await renderFilledForm();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getPathname()).toBe('/');
});

test('a list entry that was typed but not added is saved', async () => {
  const { user, requests } = await renderFilledForm();
  await user.type(screen.getByLabelText('E-mails'), 'coach@example.com');

  await user.press(getSaveButton());

  await waitFor(() =>
    expect(getSaveRequests(requests)[0]?.body).toMatchObject({ emails: ['coach@example.com'] }),
  );
});

test('a list refuses entries past its limit', async () => {
  const { user } = await renderFilledForm();
  await user.paste(screen.getByLabelText('E-mails'), 'a@example.com, b@example.com, c@example.com');

  await user.press(screen.getByRole('button', { name: 'Add e-mail' }));

  expect(screen.getByText('You can add up to 2.')).toBeOnTheScreen();
});

test('an edit clears the message of the failed attempt', async () => {
  const { user } = await renderWithProviders(<ClubForm />);
  await user.press(getSaveButton());
  await screen.findByText('Check the fields marked in red.');

  await user.type(screen.getByLabelText('Name'), 'Hawks');

  expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});

test('an expired session signs in again and keeps the input', async () => {
  const body = { errorCode: 'unauthorized', message: 'Sign in.' };
  const { user } = await renderFilledForm({ status: 401, body });
  await user.press(getSaveButton());

  await user.press(await screen.findByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hawks');
});

test('leaving with a list entry that was typed but not added asks first', async () => {
  const { user } = await renderWithProviders(<ClubForm />);
  await user.paste(screen.getByLabelText('E-mails'), 'coach@example.com');

  act(() => router.replace('/other'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving after a typed list entry was erased asks nothing', async () => {
  const { user, getPathname } = await renderWithProviders(<ClubForm />);
  await user.paste(screen.getByLabelText('E-mails'), 'coach@example.com');
  await user.clear(screen.getByLabelText('E-mails'));

  act(() => router.replace('/other'));

  expect(getPathname()).toBe('/other');
});

test('a field’s error is announced to screen readers', async () => {
  const { user } = await renderWithProviders(<ClubForm />);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await user.press(getSaveButton());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
