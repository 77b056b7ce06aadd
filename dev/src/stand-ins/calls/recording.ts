// Every voicemail is a hummed tune. Its address holds its length, so nothing is stored.
import type { CarrierFile } from '@sbm/server/texting/gateway.ts';

const SAMPLE_RATE = 8000;
const NOTES_PER_SECOND = 3;
/** In semitones above middle C. */
const TUNE = [4, 4, 5, 7, 7, 5, 4, 2, 0, 0, 2, 4, 4, 2, 2];

export function recordingOf(seconds: number): CarrierFile & { seconds: number } {
  return { url: `recording:${seconds}`, contentType: 'audio/wav', seconds };
}

function sampleAt(time: number): number {
  const beat = time * NOTES_PER_SECOND;
  const pitch = 261.63 * 2 ** ((TUNE[Math.floor(beat) % TUNE.length] ?? 0) / 12);
  return 128 + 40 * Math.sin(Math.PI * (beat % 1)) * Math.sin(2 * Math.PI * pitch * time);
}

function chunk(name: string, ...parts: Uint8Array[]): Buffer {
  const whole = Buffer.concat([Buffer.from(name), Buffer.alloc(4), ...parts]);
  whole.writeUInt32LE(whole.length - 8, 4);
  return whole;
}

/** A WAV file, or nothing if the address is not a recording's. */
export function readRecording(url: string): Buffer | undefined {
  const seconds = /^recording:(\d{1,3})$/.exec(url)?.[1];
  if (!seconds) return undefined;
  const length = Number(seconds) * SAMPLE_RATE;
  const samples = Uint8Array.from({ length }, (_, index) => sampleAt(index / SAMPLE_RATE));
  // PCM, one channel, 8,000 samples of one byte a second.
  const format = Buffer.from('01000100401f0000401f000001000800', 'hex');
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', samples));
}
