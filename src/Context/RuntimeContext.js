import { createContext } from 'react';

/** Holds the result of `createRuntime`. */
export const RuntimeContext = createContext(null);
