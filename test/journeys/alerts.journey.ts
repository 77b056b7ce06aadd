import { conversationPath } from '@sbm/contract';
import { button, composer, createTeam, expect, inboxRows, test, thread } from './support/index.ts';

test('an alert shows as a banner, and its reply takes two taps', async ({ team, open }) => {
  const page = await open('/settings', { as: team.owner });
  await expect(button(page, 'Sign out')).toBeVisible();

  const { id } = await team.newLead('Water heater is leaking');
  await button(page.getByRole('alert'), /New lead.*Water heater is leaking/).click();

  await expect(page).toHaveURL(conversationPath(id));
  await expect(thread(page)).toContainText('Water heater is leaking');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(composer(page)).toBeFocused();
  // Night falls while the Inbox is covered.
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.keyboard.type('On my way');
  await button(page, 'Send').click();
  await expect(thread(page)).toContainText('On my way');
  for (const action of ['Call', 'Send review invite', 'Assign', 'Lead'])
    await expect(button(page, action)).toBeInViewport({ ratio: 0.9 });

  await button(page, 'Back').click();
  await expect(inboxRows(page)).toContainText('On my way');
  await expect(inboxRows(page).getByLabel('Unread')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toHaveCSS(
    'color',
    'rgb(238, 241, 244)',
  );
});

test('several alerts leave the Inbox usable', async ({ team, open }) => {
  const desk = await open('/', { as: team.owner, size: 'desk' });
  const phone = await open('/', { as: team.owner });
  for (const page of [desk, phone]) {
    await expect(page.getByText('No conversations yet')).toBeVisible();
    // Banners stay while the window is not in front.
    await page.evaluate(() => {
      document.hasFocus = () => false;
      window.dispatchEvent(new Event('blur'));
    });
  }
  const bodies = ['No hot water', 'Blocked drain', 'Dripping tap', 'Low pressure', 'Noisy pipes'];
  for (const body of bodies) await team.newLead(body);

  await expect(desk.getByRole('alert')).toContainText([bodies[0], bodies[1], '2 more']);
  await inboxRows(desk).filter({ hasText: 'Noisy pipes' }).click();
  await button(desk, 'Close conversation').click({ trial: true });
  await button(desk, 'Dismiss all').click();
  await expect(desk.getByRole('alert')).toHaveCount(0);

  await expect(phone.getByRole('alert')).toContainText('4 more');
  await phone.evaluate(() => {
    document.hasFocus = () => true;
    window.dispatchEvent(new Event('focus'));
  });
  for (const body of bodies) await expect(phone.getByRole('alert')).toContainText(body);
});

test('a window that is not in front chimes and notifies once, and a clinic’s hides the text', async ({
  server,
  open,
}) => {
  const clinic = await createTeam(server, { name: 'Lakeside Clinic', industry: 'healthcare' });
  const page = await open('/', { as: clinic.owner, size: 'desk', permissions: ['notifications'] });
  await expect(page.getByText('No conversations yet')).toBeVisible();
  // A headless browser is always in front, and has neither a speaker nor a notification tray.
  const heard = await page.evaluateHandle(() => {
    const signals: string[] = [];
    document.hasFocus = () => false;
    window.dispatchEvent(new Event('blur'));
    HTMLAudioElement.prototype.play = async () => void signals.push('chime');
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        signals.push(`${title}: ${options?.body}`);
      }
    };
    return signals;
  });

  await clinic.newLead('Are my results in?');

  await expect(inboxRows(page)).toContainText('Are my results in?');
  await expect
    .poll(() => heard.jsonValue())
    .toEqual(['chime', 'New lead: Open the app to read it.']);
});
