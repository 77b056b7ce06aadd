import { randomBytes } from 'node:crypto';
import { freePort } from '../support/processes.ts';
import { LocalExpo } from './expo.ts';
import { LocalSentry } from './sentry.ts';
import { LocalSmtp } from './smtp.ts';
import { LocalStripe } from './stripe.ts';
import { LocalTwilio } from './twilio.ts';
import { LocalWebPush } from './web-push.ts';

/** Every provider on this machine, and the settings that point production at them alone. */
export class LocalDeployment {
  readonly twilio = new LocalTwilio();
  readonly stripe = new LocalStripe();
  readonly expo = new LocalExpo();
  readonly webPush = new LocalWebPush();
  readonly sentry = new LocalSentry();
  readonly smtp = new LocalSmtp();
  /** Where the server will listen. */
  url = '';
  env: Record<string, string> = {};

  private readonly all = [
    this.twilio,
    this.stripe,
    this.expo,
    this.webPush,
    this.sentry,
    this.smtp,
  ];

  async start(databaseUrl: string): Promise<this> {
    await Promise.all(this.all.map((provider) => provider.start()));
    const { twilio, stripe, expo } = this;
    const port = await freePort();
    this.url = twilio.proxyTo = `http://127.0.0.1:${port}`;
    stripe.webhookUrl = `${this.url}/callbacks/stripe`;
    this.env = {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: this.url,
      TRUSTED_PROXIES: '1',
      BUSINESS_CREATORS: 'example.com',
      SMTP_URL: this.smtp.url,
      MAIL_FROM: 'Texts <no-reply@example.com>',
      TWILIO_ACCOUNT_SID: twilio.settings.accountSid,
      TWILIO_AUTH_TOKEN: twilio.settings.authToken,
      TWILIO_API_URL: twilio.settings.apiUrl,
      STRIPE_SECRET_KEY: stripe.settings.secretKey,
      STRIPE_WEBHOOK_SECRET: stripe.settings.webhookSecret,
      STRIPE_API_URL: stripe.settings.apiUrl,
      EXPO_ACCESS_TOKEN: expo.accessToken,
      EXPO_BASE_URL: expo.url,
      WEB_PUSH_PRIVATE_KEY: randomBytes(32).toString('base64url'),
      WEB_PUSH_ORIGINS: this.webPush.url,
      SENTRY_DSN: this.sentry.dsn,
      METRICS_TOKEN: randomBytes(24).toString('hex'),
    };
    return this;
  }

  async stop(): Promise<void> {
    await Promise.all(this.all.map((provider) => provider.stop()));
  }
}
