import { createContext } from 'react';

/**
 * False inside a page that waits beside the one in view: it carries no handles and takes no drop. It is a context so
 * that turning a page redraws only those two things.
 */
export const InView = createContext(true);
