// What the page reads, shared with its code in dev/page.
import type { Business } from '@sbm/contract';

export type ListedBusiness = Pick<Business, 'id' | 'name' | 'timeZone' | 'phoneNumber'>;

export interface Overview {
  /** Null when no app is running or built. */
  appUrl: string | null;
  businesses: ListedBusiness[];
}

export interface ListedMember {
  id: string;
  name: string;
  email: string;
  hasPhone: boolean;
}

export interface MemberPhone {
  id: string;
  name: string;
  ringMe: boolean;
  phone: string | null;
  /** The last text to a number that they have given and not yet proven. */
  codeText: string | null;
}

export interface ListedCustomer {
  name: string;
  phone: string;
}

export interface BusinessDetails {
  members: ListedMember[];
  /** Most recently in touch first. */
  customers: ListedCustomer[];
  openers: string[];
  hasSampleWeek: boolean;
  hasEarlierWeeks: boolean;
  isTeamFull: boolean;
}

export interface ChatText {
  id: string;
  body: string;
  at: string;
  isMine: boolean;
  files: { url: string; contentType: string }[];
}
