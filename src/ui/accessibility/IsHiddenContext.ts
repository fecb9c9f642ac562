import { createContext } from 'react';

/** True for the content beneath the lock screen, which stays mounted but must announce nothing. */
export const IsHiddenContext = createContext(false);
