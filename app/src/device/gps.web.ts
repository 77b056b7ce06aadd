// Asks again and again, because a browser's `watchPosition` is silent while nothing moves.
import { SECOND } from '@sbm/contract';
import { FIX_EVERY, type Fix, type Gps } from './gps-types';

const FRESH_FIX = { enableHighAccuracy: true, maximumAge: 0, timeout: 20 * SECOND };
const ANY_ANSWER = { maximumAge: Infinity, timeout: SECOND };

let receive: ((fix: Fix) => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

function takeFix(): void {
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => void receive?.({ lat: coords.latitude, lng: coords.longitude, at: Date.now() }),
    null,
    FRESH_FIX,
  );
}

export const gps: Gps = {
  findObstacle: () =>
    new Promise((answer) => {
      if (!window.isSecureContext) return answer('insecure');
      navigator.geolocation.getCurrentPosition(
        () => answer(null),
        (error) => answer(error.code === error.PERMISSION_DENIED ? 'denied' : null),
        ANY_ANSWER,
      );
    }),
  deliverTo(receiver) {
    receive = receiver;
  },
  start() {
    timer ??= setInterval(takeFix, FIX_EVERY);
    takeFix();
    return Promise.resolve();
  },
  stop() {
    clearInterval(timer);
    timer = undefined;
    return Promise.resolve();
  },
};
