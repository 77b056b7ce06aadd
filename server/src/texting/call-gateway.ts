// The server decides what a call does. A gateway turns steps into the carrier's language, and
// what then happens into reports.

/** Steps run in order, and a call ends after its last. Each names the report that it leads to. */
export type CallStep =
  | { step: 'say'; words: string }
  /** A key leads to `key-pressed`, whose steps replace the rest. Without one the rest follow. */
  | { step: 'ask-for-key'; words: string; reference: string }
  /** Rings all the phones at once, and leads to `dial-ended`. */
  | { step: 'dial'; callerId: string; phones: DialledPhone[]; reference: string }
  /** Leads to `recorded`, if they say anything. */
  | { step: 'record'; maxSeconds: number; reference: string }
  | { step: 'hang-up' };

export interface DialledPhone {
  phone: string;
  /** Makes its pick-up a `picked-up`. It joins the call when those steps end without a hang-up. */
  reference?: string;
}

export type CallReport =
  /** A call to a business number begins, and it is over. */
  | { event: 'incoming' | 'hung-up'; id: string; from: string; to: string }
  /** `bridge-ended` is the end of the call that `bridgeCall` made, whether it was answered or not. */
  | { event: 'picked-up' | 'key-pressed' | 'bridge-ended'; reference: string }
  | { event: 'dial-ended'; reference: string; wasAnswered: boolean; seconds: number }
  | { event: 'recorded'; reference: string; url: string; contentType: string; seconds: number };

/** Answers with what that call, or that phone's part of it, does next. Repeating a report is harmless. */
export type ReceiveCallReport = (report: CallReport) => Promise<CallStep[]>;
