import { randomBytes } from 'node:crypto';

export type Form = Record<string, string>;

export interface TwilioFile {
  contentType: string;
  bytes: Buffer;
}

export interface TwilioMessage {
  sid: string;
  direction: 'inbound' | 'outbound-api';
  from: string;
  to: string;
  body: string;
  status: string;
  errorCode?: number;
  at: Date;
  fileSids: string[];
  /** What an outbound one was created with. */
  form?: Form;
}

export interface TwilioNumber {
  sid: string;
  /** As it was bought, with later updates. */
  form: Form;
}

export interface TwilioService {
  numbers: string[];
  usesNumberWebhook: boolean;
  campaignStatus: string;
}

export class TwilioFault extends Error {
  constructor(
    readonly status: number,
    readonly code: number,
    message: string,
  ) {
    super(message);
  }
}

export function newSid(prefix: string): string {
  return prefix + randomBytes(16).toString('hex');
}

export function found<Thing>(thing: Thing | undefined): Thing {
  if (!thing) throw new TwilioFault(404, 20404, 'The requested resource was not found');
  return thing;
}

/** What Twilio knows of one account. */
export class TwilioAccount {
  readonly sid = newSid('AC');
  type: 'Full' | 'Trial' = 'Full';
  /** By phone number. */
  readonly numbers = new Map<string, TwilioNumber>();
  readonly services = new Map<string, TwilioService>();
  readonly files = new Map<string, TwilioFile>();
  /** Oldest first. */
  readonly messages: TwilioMessage[] = [];
  readonly calls: { sid: string; form: Form }[] = [];
  /** The error code with which a text or a call to a phone is refused. */
  readonly refusals = new Map<string, number>();

  /** 555-0199 down to 555-0100. Area 212 is sold out. */
  forSale(areaCode: string): string[] {
    if (areaCode === '212') return [];
    const all = Array.from({ length: 100 }, (_, index) => `+1${areaCode}5550${199 - index}`);
    return all.filter((number) => !this.numbers.has(number));
  }

  addNumber(number: string, form: Form = {}): TwilioNumber {
    const owned = { sid: newSid('PN'), form: { ...form, PhoneNumber: number } };
    this.numbers.set(number, owned);
    return owned;
  }

  numberBySid(sid?: string): TwilioNumber {
    return found([...this.numbers.values()].find((owned) => owned.sid === sid));
  }

  addService(campaignStatus = 'VERIFIED'): string {
    const sid = newSid('MG');
    this.services.set(sid, { numbers: [], usesNumberWebhook: false, campaignStatus });
    return sid;
  }

  addFile(prefix: 'ME' | 'RE', file: TwilioFile): string {
    const sid = newSid(prefix);
    this.files.set(sid, file);
    return sid;
  }

  message(sid?: string): TwilioMessage {
    return found(this.messages.find((message) => message.sid === sid));
  }
}
