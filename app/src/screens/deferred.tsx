import type { ComponentType } from 'react';
import * as screens from './deferred-screens';

export type Screens = typeof screens;

/** A phone has every screen from the start. */
export function deferred(name: keyof Screens): ComponentType {
  return screens[name];
}

export function usePreloadedScreens(): void {}
