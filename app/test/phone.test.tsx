import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { conversationPath, jobPath, liveDocPath } from '@sbm/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { Modal, Platform, TextInput } from 'react-native';
import { api } from './support/api';
import { launch, settle } from './support/launch';
import { deliverPush, PUSH_TOKEN, tapPush, type Push } from './support/notifications';
import {
  account,
  contact,
  conversation,
  job,
  member,
  message,
  SESSION_TOKEN,
} from './support/samples';
import { keychain } from './support/secure-store';

const path = conversationPath(conversation.id);

function pushFor(memberId: string): Push {
  return {
    title: 'New lead',
    body: 'Is anyone free today?',
    data: { alertId: randomUUID(), memberId, path, conversationId: conversation.id },
  };
}

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

describe('alerts', () => {
  test('a tap from cold opens the conversation, and Back leads to the Inbox', async () => {
    tapPush(pushFor(member.id));
    const app = await launch(account);
    await screen.findByText(message.body);
    expect(app.getPathname()).toBe(path);

    await press('Back');
    expect(app.getPathname()).toBe('/inbox');
    expect(await screen.findByText(contact.name)).toBeOnTheScreen();
  });

  test('after a tap from cold, the system’s back gesture leads to the Inbox too', async () => {
    tapPush(pushFor(member.id));
    const app = await launch(account);
    await screen.findByText(message.body);

    act(() => router.back());
    await settle();
    expect(app.getPathname()).toBe('/inbox');
    expect(router.canGoBack()).toBe(false);
  });

  test('the push token is registered, once', async () => {
    await launch(account);
    await screen.findByText(contact.name);
    await settle();
    expect(api.calls.filter(({ name }) => name === 'registerDevice')).toEqual([
      { name: 'registerDevice', input: { pushToken: PUSH_TOKEN } },
    ]);
  });

  test('a push to the open app is one banner, however often it comes', async () => {
    await launch(account);
    const push = pushFor(member.id);
    await act(() => Promise.all([deliverPush(push), deliverPush(push)]));
    await settle();
    expect(screen.getAllByText(push.body)).toHaveLength(1);
  });

  test('a push for another member is dropped, and a tap on it opens nothing', async () => {
    const app = await launch(account);
    const push = pushFor(randomUUID());
    await act(async () => {
      expect(await deliverPush(push)).toMatchObject({
        shouldShowBanner: false,
        shouldShowList: false,
      });
      tapPush(push);
    });
    await settle();
    expect(screen.queryByText(push.body)).toBeNull();
    expect(app.getPathname()).toBe('/inbox');
  });
});

test('the session token is kept in the secure store alone, and outlasts a restart', async () => {
  const app = await launch(null);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), member.email);
  await press('Send sign-in code');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '1234 5678');
  await press('Sign in');
  await screen.findByText(contact.name);

  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plain).toContain(member.id);
  expect(plain).not.toContain(SESSION_TOKEN);
  expect([...keychain.values()].join()).toContain(SESSION_TOKEN);

  app.unmount();
  await launch(null);
  expect(await screen.findByText(contact.name)).toBeOnTheScreen();
});

test('the phone’s time picker starts from, and gives, the time on the business’s wall', async () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await launch(account, '/settings/texting-hours');
  fireEvent.press(await screen.findByText('Monday'));
  await press('Until: 8:00 PM');

  const isIos = Platform.OS === 'ios';
  const picker = isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : openDialog.mock.lastCall![0];
  expect(picker.timeZoneName).toBe('UTC');
  expect(picker.value.toISOString()).toContain('T20:00');
  act(() => picker.onValueChange({}, new Date('2027-03-14T17:30:00Z')));
  if (isIos) await press('Done');
  await press('Save');

  const saved = api.calls.find(({ name }) => name === 'updateSettings');
  expect(saved).toHaveProperty('input.textingHours.0', { opens: '09:00', closes: '17:30' });
});

describe('sheets, of which iOS can change only one at a time', () => {
  const isIos = Platform.OS === 'ios';
  const shownModals = () =>
    screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false);

  test('one that takes a menu’s place waits until the menu has closed', async () => {
    await launch(account, jobPath(job.id));
    await press('More actions');
    fireEvent.press(within(shownModals()[0]).getByText('Cancel job'));
    await act(() => jest.advanceTimersByTimeAsync(20));
    expect(shownModals()).toHaveLength(isIos ? 0 : 1);
    await settle();
    expect(shownModals()).toHaveLength(1);
  });

  test('a question shares its sheet’s modal, so that both can close at once', async () => {
    await launch(account, '/settings/saved-replies');
    await press('New saved reply');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Running late');
    await settle();
    await press('Dismiss');
    expect(shownModals()).toHaveLength(isIos ? 1 : 2);
    await press('Discard');
    expect(shownModals()).toHaveLength(0);
  });
});

test('in a live doc, Return splits an item at the cursor, and Backspace at its start makes it a note', async () => {
  // The preset's TextInput lacks this method of the real one.
  TextInput.prototype.setSelection = jest.fn();
  await launch(account, liveDocPath(job.id));
  const item = await screen.findByLabelText('Item');
  const putCursor = (at: number) =>
    fireEvent(item, 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });
  const sent = () => api.calls.filter(({ name }) => name === 'editLiveDoc');

  putCursor('Shut off'.length);
  fireEvent(item, 'submitEditing');
  expect(screen.getByDisplayValue('the water')).toBeOnTheScreen();
  putCursor(0);
  fireEvent(item, 'keyPress', { nativeEvent: { key: 'Backspace' } });
  await settle();
  expect(sent()).toMatchObject([
    { input: { ops: [{ text: 'Shut off' }, { block: { kind: 'item', text: ' the water' } }] } },
    { input: { ops: [{ op: 'mark', kind: 'text' }] } },
  ]);
});
