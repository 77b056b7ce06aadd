import { mailedCodeLogin, smtpMailer, type Logger, type ServerOptions } from '@sbm/server';
import { isCreator } from './creators.ts';
import { pushGateway, type PushSettings } from './push/gateway.ts';
import { mailbox, type Settings } from './settings.ts';
import type { StripeSettings } from './stripe/client.ts';
import { stripeGateway } from './stripe/gateway.ts';
import type { TwilioSettings } from './twilio/client.ts';
import { twilioGateway } from './twilio/gateway.ts';

export function twilioSettings(settings: Settings): TwilioSettings {
  return {
    accountSid: settings.TWILIO_ACCOUNT_SID,
    authToken: settings.TWILIO_AUTH_TOKEN,
    apiUrl: settings.TWILIO_API_URL,
    publicUrl: settings.PUBLIC_URL,
  };
}

export function stripeSettings(settings: Settings): StripeSettings & { publicUrl: string } {
  return {
    secretKey: settings.STRIPE_SECRET_KEY,
    webhookSecret: settings.STRIPE_WEBHOOK_SECRET,
    apiUrl: settings.STRIPE_API_URL,
    publicUrl: settings.PUBLIC_URL,
  };
}

export function pushSettings(settings: Settings): PushSettings {
  return {
    expoAccessToken: settings.EXPO_ACCESS_TOKEN,
    privateKey: settings.WEB_PUSH_PRIVATE_KEY,
    contact: `mailto:${mailbox(settings.MAIL_FROM)}`,
    otherServices: settings.WEB_PUSH_ORIGINS,
  };
}

/** The real providers, for the server and for the operator's commands. Making them calls none. */
export function serverOptions(settings: Settings, logger: Logger): ServerOptions {
  const appDsn = settings.EXPO_PUBLIC_SENTRY_DSN;
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    appUrl: settings.PUBLIC_URL,
    exposure: { trustedProxies: settings.TRUSTED_PROXIES },
    reportsOrigin: appDsn && new URL(appDsn).origin,
    mapTiles: { url: settings.MAP_TILE_URL, credit: settings.MAP_TILE_CREDIT },
    clock: { now: () => new Date() },
    logger,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    messaging: twilioGateway(twilioSettings(settings)),
    allowedCountries: settings.ALLOWED_COUNTRIES,
    payments: stripeGateway(stripeSettings(settings)),
    push: pushGateway(pushSettings(settings)),
    createLogin: mailedCodeLogin,
    mayCreateBusiness: (email) => isCreator(settings.BUSINESS_CREATORS, email),
  };
}
