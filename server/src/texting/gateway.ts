import type { FastifyInstance } from 'fastify';
import type { ReceiveCallReport } from './call-gateway.ts';

export interface Failure {
  /** Why it failed, in plain words. */
  reason?: string;
  /** Set where it says something of more than this one text. */
  cause?: 'opted-out' | 'unregistered';
}

export const UNREGISTERED = {
  reason: 'US carriers block texts from your business number until it is registered.',
  cause: 'unregistered',
} satisfies Failure;

/** What a carrier tells us: a customer's text or, with a delivery status, news of one of ours. */
export interface CarrierReport extends Failure {
  id: string;
  from: string;
  to: string;
  body: string;
  status?: 'received' | DeliveryStatus;
  /** The reference that `sendMessage` was given. It finds a text whose id we never heard. */
  reference?: string;
  /** When the carrier received the customer's text. */
  at?: Date;
  files?: CarrierFile[];
}

/** A file that the carrier holds for us. Only `fetchMedia` knows what its `url` means. */
export interface CarrierFile {
  url: string;
  contentType: string;
}

export type DeliveryStatus = 'queued' | 'sent' | 'delivered' | 'failed';

/** The single handler. Acknowledge a report only once this has resolved; repeating one is harmless. */
export type ReceiveReport = (report: CarrierReport) => Promise<void>;

/** The carrier surely did not do what was asked. Any other error means that it may have. */
export class CarrierRefusal extends Error {
  constructor(
    /** In plain words, for the thread. */
    reason: string,
    readonly kind: 'passing' | 'permanent' | 'opted-out',
  ) {
    super(reason);
  }
}

export interface SendOptions {
  /** To be handed back with every status of this text. */
  reference: string;
  /** Fires when we stop waiting. Nothing may be sent after it. */
  signal: AbortSignal;
  /** Where the carrier fetches a text's pictures, for a short while. */
  mediaUrls?: string[];
  /** The one that `attachNumber` was given. */
  serviceId?: string;
  /** How many milliseconds the text may wait in the carrier's own queue. */
  validFor?: number;
}

export interface FindOptions extends SendOptions {
  since: Date;
  /** The carrier's ids of the texts to this number that we have already matched. */
  ignoreIds: string[];
}

export type Finding =
  | ({ outcome: 'went'; id: string; status: DeliveryStatus } & Failure)
  | { outcome: 'did-not-go' | 'unknown' };

export interface MessagingGateway {
  searchNumbers(areaCode: string): Promise<string[]>;
  /** A number that we already have is `claimed`, and is not bought again. */
  claimNumber(number: string): Promise<'claimed' | 'taken'>;
  /**
   * Leads a number that the account has, such as a ported one, to this server. `serviceId` names
   * the carrier's registration of the business that uses it.
   */
  attachNumber(number: string, serviceId?: string): Promise<void>;
  /** Gives a number back. One that the account no longer has counts as given back. */
  releaseNumber(number: string): Promise<void>;
  sendMessage(
    to: string,
    from: string,
    body: string,
    options: SendOptions,
  ): Promise<{ id: string }>;
  /** Whether an attempt that got no answer went out. */
  findMessage(to: string, from: string, body: string, options: FindOptions): Promise<Finding>;
  /** From a time on: the status of each text that a number sent, and those it received, oldest first. */
  listReports(number: string, since: Date, signal: AbortSignal): Promise<CarrierReport[]>;
  /** Deletes the carrier's copy of a text and of its files, if it has one. */
  forgetMessage(id: string): Promise<void>;
  /** Throws for a file over `MAX_FILE_BYTES`. */
  fetchMedia(url: string, signal: AbortSignal): Promise<Buffer>;
  /** Rings the member, and reports `picked-up` and `bridge-ended`. The steps then dial the customer. */
  bridgeCall(
    memberPhone: string,
    customerPhone: string,
    from: string,
    options: SendOptions,
  ): Promise<void>;
  addCallbackRoutes(
    http: FastifyInstance,
    receive: ReceiveReport,
    receiveCall: ReceiveCallReport,
  ): void;
}
