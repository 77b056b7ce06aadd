// Version 4 ships no types, and those published for it describe version 3.
declare module 'web-push' {
  export function generateVAPIDKeys(): { publicKey: string; privateKey: string };

  export function generateRequestDetails(
    subscription: { endpoint: string; keys: { p256dh: string; auth: string } },
    payload: string,
    options: {
      vapidDetails: { subject: string; publicKey: string; privateKey: string };
      TTL: number;
      urgency: 'high';
    },
  ): { endpoint: string; headers: Record<string, string>; body: Buffer<ArrayBuffer> };
}
