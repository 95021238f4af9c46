import { createContext } from 'react';

/**
 * False on a covered screen, and in a page that waits beside the one in view: neither carries handles or takes a drop.
 * It is a context so that turning a page redraws only those two things.
 */
export const InView = createContext(true);
