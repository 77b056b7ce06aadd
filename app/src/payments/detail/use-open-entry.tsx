import { paymentPath } from '@sbm/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { isPayment, type Entry } from '../entry';
import { RequestSheet } from './request-sheet';

/** A payment opens its screen, and a request opens `sheet`. */
export function useOpenEntry(): { open: (entry: Entry) => void; sheet: ReactNode } {
  const [requestId, setRequestId] = useState<string>();
  return {
    open: (entry) =>
      isPayment(entry) ? router.navigate(paymentPath(entry.id)) : setRequestId(entry.id),
    sheet: requestId && <RequestSheet id={requestId} onClose={() => setRequestId(undefined)} />,
  };
}
