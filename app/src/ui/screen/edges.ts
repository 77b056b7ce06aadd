import { createContext, use } from 'react';
import type { Edge } from 'react-native-safe-area-context';

/** The edges of the display that a screen must keep clear of itself, since no frame around it does. */
export const OpenEdges = createContext<Edge[]>(['top', 'right', 'bottom', 'left']);

export function useOpenEdges(): Edge[] {
  return use(OpenEdges);
}
