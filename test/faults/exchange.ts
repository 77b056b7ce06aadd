import { request, type OutgoingHttpHeaders } from 'node:http';
import { SECOND } from '@sbm/contract';
import type { Weather } from './weather.ts';

const HANG = 30 * SECOND;

interface Asked {
  url: string;
  method: string;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

interface Answered {
  status: number;
  location?: string;
  text: string;
}

/** One request. Node 20's `fetch` costs more, and can hang when a connection is dropped as it opens. */
export function exchange(weather: Weather, { url, body, ...options }: Asked): Promise<Answered> {
  const hang = setTimeout(() => weather.surprises.push(`${options.method} ${url} hung`), HANG);
  return new Promise<Answered>((resolve, reject) => {
    const asking = request(url, options, (answer) => {
      const { statusCode: status = 0, headers } = answer;
      let text = '';
      answer
        .setEncoding('utf8')
        .on('data', (part: string) => (text += part))
        .on('end', () => resolve({ status, location: headers.location, text }))
        .on('error', reject);
    });
    asking.on('error', reject).end(body);
  }).finally(() => clearTimeout(hang));
}
