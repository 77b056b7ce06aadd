import type { Locator, Page } from '@playwright/test';
import { conversationPath, MAX_FILE_BYTES, TOO_MANY_PICTURES } from '@sbm/contract';
import { drawJpeg, type Drawing } from '@sbm/dev/sample/draw.ts';
import {
  button,
  composer,
  createTeam,
  dialog,
  expect,
  expectAccessible,
  inboxRows,
  reply,
  test,
  thread,
} from './support/index.ts';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PDF = { name: 'quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

async function photo(name: Drawing): Promise<ChosenFile> {
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer: await drawJpeg(name) };
}

async function choose(page: Page, buttonName: string, files: ChosenFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

async function hand(
  page: Page,
  how: 'drop' | 'paste',
  { buffer, ...file }: ChosenFile,
  padding = 0,
) {
  await composer(page).evaluate(
    (field, { how, name, mimeType, bytes, padding }) => {
      const data = new DataTransfer();
      const content = [new Uint8Array(bytes), new Uint8Array(padding)];
      data.items.add(new File(content, name, { type: mimeType }));
      const init = { bubbles: true, dataTransfer: data, clipboardData: data };
      field.dispatchEvent(
        how === 'drop' ? new DragEvent(how, init) : new ClipboardEvent(how, init),
      );
    },
    { how, padding, ...file, bytes: [...buffer] },
  );
}

async function swipeLeft(page: Page) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', x: number) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
  await touch('touchStart', 380);
  for (const x of [300, 200, 100, 5]) await touch('touchMove', x);
  await touch('touchEnd', 5);
  await expect(dialog(page, 'Picture').locator('img').first()).not.toBeInViewport();
}

/** By their true widths, which are 0 for a picture that has not loaded. */
function expectPictures(within: Locator, widths: number[]) {
  const widthsOf = (images: HTMLImageElement[]) => images.map((image) => image.naturalWidth);
  return expect
    .poll(async () => (await within.locator('img').evaluateAll(widthsOf)).sort((a, b) => a - b))
    .toEqual(widths);
}

test('a photo each way, from a phone without a signal and from a desk', async ({
  server,
  team,
  open,
}) => {
  const [house, gate, van] = [await photo('house'), await photo('gate'), await photo('van')];
  const phone = await open('/', { as: team.owner });
  // With a second business, the page asks which one is meant.
  await createTeam(server);
  const customer = await open('/dev', { size: 'desk' });
  await customer.getByLabel('Business', { exact: true }).selectOption(team.business.id);
  const handset = customer.getByRole('log', { name: 'Texts' });

  await test.step('the customer sends two pictures and a PDF', async () => {
    await choose(customer, 'Add pictures or files', [house, gate]);
    await button(customer, 'Send').click();
    await inboxRows(phone).filter({ hasText: '2 pictures' }).click();
    await expectPictures(thread(phone), [480, 480]);

    await button(phone, 'Open picture 1 of 2').click();
    const view = dialog(phone, 'Picture');
    await expectPictures(view, [1200, 1200]);
    await swipeLeft(phone);
    await expect(view).toContainText('2 of 2');
    await button(phone, 'Zoom in').click();
    await button(phone, 'Next picture').click();
    await expect(view).toContainText('1 of 2');
    await phone.keyboard.press('ArrowRight');
    await expect(view).toContainText('2 of 2');
    await expectAccessible(phone);
    await button(dialog(phone, 'Picture'), 'Close').click();

    await choose(customer, 'Add pictures or files', [PDF]);
    await button(customer, 'Send').click();
    const download = phone.waitForEvent('download');
    await button(phone, 'Download file.pdf').click();
    expect((await download).suggestedFilename()).toBe('file.pdf');
  });

  await test.step('a photo sent offline outlasts a reload, and goes on reconnecting', async () => {
    await phone.waitForFunction(() => navigator.serviceWorker.controller);
    await phone.context().setOffline(true);
    await button(phone, 'Add pictures').click();
    await choose(phone, 'Take a photo', [van]);
    await button(phone, 'Send').click();
    await button(phone, 'Cancel upload').click();
    await expect(button(phone, 'Remove picture 1')).toBeVisible();
    await button(phone, 'Send').click();
    await expect(phone.getByText('1 text will go')).toBeVisible();
    await phone.reload();
    await expect(phone.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
    await expectAccessible(phone);

    await phone.context().setOffline(false);
    await expectPictures(handset, [1200, 1200, 1200]);
  });

  await test.step('at a desk, pictures are dropped and pasted, and the rest is refused', async () => {
    const { items } = await team.owner.call('listConversations');
    const desk = await open(conversationPath(items[0]?.id ?? ''), { as: team.owner, size: 'desk' });
    const refusal = desk.getByRole('alert');
    await choose(desk, 'Add pictures', Array<ChosenFile>(11).fill(van));
    await expect(refusal).toHaveText(TOO_MANY_PICTURES);
    await hand(desk, 'drop', van, MAX_FILE_BYTES);
    await expect(refusal).toHaveText('van.jpg was not added. A file can be at most 20 MB.');
    await hand(desk, 'drop', PDF);
    await expect(refusal).toContainText('quote.pdf was not added. That is not a picture');

    await hand(desk, 'drop', house);
    await hand(desk, 'paste', gate);
    await button(desk, 'Remove picture 2').click();
    await reply(desk, 'This one?');
    await expect(handset).toContainText('This one?');
    await expectPictures(handset, [1200, 1200, 1200, 1200]);
  });
});
