import type { CallStep } from '@sbm/server';
import type Sdk from 'twilio';
import { callbackUrl } from './addresses.ts';
import { loadSdk, type TwilioSettings } from './client.ts';

const KEY_WAIT_SECONDS = 8;
/** Members' phones stop before most voicemails pick up. A customer's rings on into theirs. */
const RING_SECONDS = { screened: 20, plain: 60 };

/** A name can hold characters that XML cannot. */
function speakable(words: string): string {
  return words.replace(/[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu, ' ');
}

function addStep(twiml: Sdk.twiml.VoiceResponse, settings: TwilioSettings, step: CallStep): void {
  switch (step.step) {
    case 'say':
      twiml.say(speakable(step.words));
      break;
    case 'ask-for-key': {
      const action = callbackUrl(settings, 'key-pressed', step.reference);
      twiml.gather({ action, numDigits: 1, timeout: KEY_WAIT_SECONDS }).say(speakable(step.words));
      break;
    }
    case 'dial': {
      const isScreened = step.phones.some(({ reference }) => reference);
      const dial = twiml.dial({
        action: callbackUrl(settings, 'dial-ended', step.reference),
        callerId: step.callerId,
        answerOnBridge: true,
        timeout: isScreened ? RING_SECONDS.screened : RING_SECONDS.plain,
      });
      for (const { phone, reference } of step.phones) {
        dial.number(reference ? { url: callbackUrl(settings, 'picked-up', reference) } : {}, phone);
      }
      break;
    }
    case 'record':
      twiml.record({
        maxLength: step.maxSeconds,
        // Without an action Twilio would ask for these steps again, and record a second time.
        action: callbackUrl(settings, 'record-ended'),
        recordingStatusCallback: callbackUrl(settings, 'recorded', step.reference),
      });
      break;
    case 'hang-up':
      twiml.hangup();
  }
}

export async function writeTwiml(settings: TwilioSettings, steps: CallStep[]): Promise<string> {
  const twiml = new (await loadSdk()).twiml.VoiceResponse();
  for (const step of steps) addStep(twiml, settings, step);
  return twiml.toString();
}
