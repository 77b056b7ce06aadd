import { SegmentedMessage } from 'sms-segments-calculator';

/** Counting is slow, and a campaign's texts differ mostly in plain letters, which all count alike. */
export function segmentCounter(): (body: string) => number {
  const counted = new Map<string, number>();
  return (body) => {
    const pattern = body.replace(/[a-z]/gi, 'a');
    const count = counted.get(pattern) ?? new SegmentedMessage(body).segmentsCount;
    counted.set(pattern, count);
    return count;
  };
}

/** The characters that SMS's own alphabet lacks. One is enough to shorten every segment. */
export function costlyCharacters(body: string): string[] {
  return [...new Set(new SegmentedMessage(body).getNonGsmCharacters())];
}
