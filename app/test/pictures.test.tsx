import { conversationPath, unsentPicture } from '@sbm/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { files } from '@/device/files';
import { api } from './support/api';
import { launch, settle } from './support/launch';
import { account, conversation, message, SESSION_TOKEN } from './support/samples';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const path = conversationPath(conversation.id);
const headers = { authorization: `Bearer ${SESSION_TOKEN}` };
const PHOTO = { uri: 'file:///camera/IMG_1.heic', fileName: 'IMG_1.heic', fileSize: 3_000_000 };

const shrunk = new File(Paths.cache, 'shrunk.jpg');
const image = {
  width: 3024,
  height: 4032,
  release: jest.fn(),
  saveAsync() {
    shrunk.write('shrunk bytes');
    return Promise.resolve({ uri: shrunk.uri, width: 1200, height: 1600 });
  },
};
const editor = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: () => Promise.resolve(image),
  release: jest.fn(),
};
Object.assign(ImageManipulator, { manipulate: () => editor });
const upload = jest.spyOn(File.prototype, 'upload');

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

const sent = () => api.calls.filter(({ name }) => name === 'sendMessage');

test('a photo is shrunk, outlasts a restart and an emptied cache, and is uploaded before its text', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ assets: [PHOTO] });
  upload.mockRejectedValue(new Error('No signal'));
  const app = await launch(account, path);
  await press('Add pictures');
  await press('Take a photo');
  expect(editor.resize).toHaveBeenCalledWith({ height: 1600 });
  await press('Send');
  expect(screen.getByLabelText('Uploading')).toBeOnTheScreen();
  expect(sent()).toEqual([]);

  app.unmount();
  shrunk.delete();
  const [kept] = new Directory(Paths.document, 'pictures').list() as [File];
  expect(kept.textSync()).toBe('shrunk bytes');
  const body = JSON.stringify(unsentPicture(kept.name));
  upload.mockResolvedValue({ status: 200, body, headers: {} });
  await launch(null, path);

  expect(upload.mock.lastCall).toMatchObject([
    `https://api.example.test/api/media?id=${kept.name}`,
    { headers },
  ]);
  expect(sent()).toMatchObject([{ input: { body: '', pictureIds: [kept.name] } }]);
});

test('a forbidden camera says what to do, and the library offers only the room that is left', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO, PHOTO] });
  await launch(account, path);
  await press('Add pictures');
  await press('Take a photo');
  expect(screen.getByText(/allow the camera/)).toBeOnTheScreen();

  for (const selectionLimit of [10, 8]) {
    await press('Add pictures');
    await press('Choose from library');
    expect(picker.launchImageLibraryAsync.mock.lastCall).toMatchObject([{ selectionLimit }]);
  }
  expect(screen.getAllByRole('button', { name: /Remove picture/ })).toHaveLength(4);
});

test("a customer's picture is fetched with the session: small in the thread, whole on a tap", async () => {
  const picture = unsentPicture(randomUUID());
  api.answers.listMessages = { items: [{ ...message, attachments: [picture] }], nextCursor: null };
  await launch(account, path);
  await press('Open picture');

  const address = `https://api.example.test/api/media/${picture.id}`;
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props)).toMatchObject([
    { source: { uri: `${address}?thumbnail=true`, headers } },
    { source: { uri: `${address}?thumbnail=true`, headers }, contentFit: 'contain' },
    { source: { uri: `${address}?thumbnail=false`, headers } },
  ]);
});

test('signing out erases the voicemails and exports that were downloaded', async () => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const { uri } = await files.keep({ body: null }, 'contacts.csv');
  await launch(account, '/settings');
  expect(new File(uri).exists).toBe(true);

  await press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail');
  await settle();
  expect(new File(uri).exists).toBe(false);
});
