/** `at` is on the device's clock, in milliseconds. */
export interface Fix {
  lat: number;
  lng: number;
  at: number;
}

/** Why the location cannot be had. */
export type Obstacle = 'denied' | 'approximate' | 'switched-off' | 'insecure';

export interface Gps {
  /** Asks for "while using" permission, unless it has been given or refused for good. */
  findObstacle: () => Promise<Obstacle | null>;
  /** A browser cannot open its settings. */
  openSettings?: (obstacle: Obstacle) => Promise<void>;
  /** Call it once, as the app's code loads: a phone can wake the app with no screen. */
  deliverTo: (receive: (fix: Fix) => Promise<void>) => void;
  /** The app must be in front. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

/** In milliseconds. A van on a highway covers 100 m in about this long. */
export const FIX_EVERY = 3000;
