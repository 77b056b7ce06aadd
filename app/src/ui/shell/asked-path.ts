import { createContext } from 'react';

/** The screen that a link asked for, kept until its visitor has signed in. */
export const AskedPath = createContext<string | null>(null);
