import { MAY_NOT_CREATE_BUSINESS } from '@sbm/contract';
import {
  button,
  Client,
  dialog,
  expect,
  expectAccessible,
  inboxRows,
  pay,
  reply,
  REVIEW_URL,
  thread,
} from './support/index.ts';
import { test } from './support/production.ts';

const CUSTOMER = '+15125550142';
const PHONE = 'ExponentPushToken[owners-phone]';

/** Production has no clock to move, so the business is wherever it is now early afternoon. */
function zoneInTextingHours() {
  const hourIn = (timeZone) => new Date().toLocaleString('en-GB', { timeZone, hour: '2-digit' });
  return Intl.supportedValuesOf('timeZone').find((zone) => ['14', '15'].includes(hourIn(zone)));
}

async function signIn(page, smtp, email) {
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send sign-in code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel(/^Sign-in code/).fill(smtp.lastCode());
  await button(page, 'Sign in').click();
}

test('in production, a lead becomes a payment and a review invite, through every real adapter', async ({
  production,
  open,
}) => {
  const { url, smtp, twilio, stripe, expo, webPush, sentry } = production;
  const textsOnPhone = () => twilio.textsTo(CUSTOMER).map(({ body }) => body);
  const page = await open(url, { size: 'desk', permissions: ['notifications'] });

  await test.step('only a named creator signs up, and buys a number', async () => {
    await signIn(page, smtp, 'sam@example.org');
    await expect(page.getByText(MAY_NOT_CREATE_BUSINESS)).toBeVisible();
    await button(page, 'Check for an invite').click();
    await expect(page.getByText('There is no invite for this address yet.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Sign out').click();
    await button(dialog(page, 'Sign out?'), 'Sign out').click();

    // Chromium would subscribe at Google, so the local push service answers in its place.
    await page.exposeFunction('subscribeAt', (key) => webPush.subscribe(key).subscription);
    await page.evaluate(() => {
      PushManager.prototype.subscribe = (options) =>
        window.subscribeAt(options.applicationServerKey);
    });

    await signIn(page, smtp, 'dana@example.com');
    await page.getByLabel('Your name').fill('Dana Whitfield');
    await page.getByLabel('Business name').fill('Hill Country Plumbing');
    await button(page, 'Industry').click();
    await dialog(page, 'Industry').getByText('Plumbing').click();
    await page.getByLabel('Area code').fill('512');
    await button(page, 'Continue').click();
    await button(page, /^\(512\)/)
      .first()
      .click();
    const subscribed = page.waitForResponse('**/api/devices');
    await button(page, /^Claim/).click();
    expect((await subscribed).ok()).toBe(true);
    expect(twilio.account.numbers.size).toBe(1);
  });

  const owner = new Client(url, await page.evaluate(() => JSON.parse(localStorage.session).token));
  await owner.call('registerDevice', { pushToken: PHONE });
  const { phoneNumber } = await owner.call('updateBusiness', {
    timeZone: zoneInTextingHours(),
    reviewUrl: REVIEW_URL,
    reviewDelayMinutes: 0,
  });

  await test.step('a signed text alerts the phone and the desk, and the reply is delivered', async () => {
    await twilio.receiveText({ from: CUSTOMER, to: phoneNumber, body: 'Water heater is leaking' });
    const alert = { title: expect.stringContaining('New lead'), body: 'Water heater is leaking' };
    await expect.poll(() => expo.messages).toMatchObject([{ to: PHONE, ...alert }]);
    await expect.poll(() => webPush.subscribers[0].received).toMatchObject([alert]);
    await expect(page).toHaveTitle(/^\(1\) /);

    await inboxRows(page).click();
    await reply(page, 'We can come today');
    await expect(thread(page)).toContainText('Delivered');
    await expect(page).not.toHaveTitle(/^\(1\) /);
    expect(textsOnPhone()).toEqual(['We can come today']);
  });

  await test.step('the customer pays through Checkout, and is invited to review', async () => {
    const onboarding = await open((await owner.call('connectPayouts')).url);
    await button(onboarding, 'Finish').click();
    await onboarding.waitForURL(`${url}/**`);
    await onboarding.close();
    expect(await owner.call('getPayoutStatus')).toMatchObject({ status: 'ready' });

    const [{ contactId }] = (await owner.call('listConversations')).items;
    await owner.call('requestPayment', { contactId, description: 'Repair', amountCents: 12_000 });
    await expect.poll(textsOnPhone).toHaveLength(2);
    await pay(await open(/Pay here: (\S+)/.exec(textsOnPhone()[1])[1]));

    await expect(thread(page)).toContainText('Review invite sent');
    await expect.poll(() => textsOnPhone().slice(2)).toEqual([expect.stringContaining(REVIEW_URL)]);
  });

  await test.step('unsigned and altered callbacks are refused', async () => {
    const data = JSON.stringify({ object: 'event', type: 'charge.refunded', livemode: false });
    for (const signature of ['', stripe.sign(data.replace('refunded', 'updated'))]) {
      const headers = { 'content-type': 'application/json', 'stripe-signature': signature };
      expect((await page.request.post(stripe.webhookUrl, { data, headers })).status()).toBe(403);
    }
  });

  await test.step('with no tab of the app open, the push shows a notification', async () => {
    const script = await page.locator('script[src*=_expo]').last().getAttribute('src');
    expect((await page.request.get(url + script)).headers()).toMatchObject({
      'cache-control': 'max-age=31536000, immutable',
      'content-encoding': 'br',
    });

    await page.goto('about:blank');
    // Asking Chromium for its notifications can drop one that it is just showing.
    const [worker] = page.context().serviceWorkers();
    const shown = await worker.evaluateHandle(() => {
      const bodies = [];
      const show = self.registration.showNotification.bind(self.registration);
      self.registration.showNotification = (title, options) =>
        show(title, options).then(() => bodies.push(options.body));
      return bodies;
    });
    const devtools = await page.context().newCDPSession(page);
    const found = new Promise((heard) =>
      devtools.on('ServiceWorker.workerRegistrationUpdated', heard),
    );
    await devtools.send('ServiceWorker.enable');
    await devtools.send('ServiceWorker.deliverPushMessage', {
      origin: url,
      registrationId: (await found).registrations[0].registrationId,
      data: JSON.stringify(webPush.subscribers[0].received[0]),
    });
    await expect.poll(() => shown.jsonValue()).toEqual(['Water heater is leaking']);
  });

  expect(sentry.events()).toEqual([]);
});
