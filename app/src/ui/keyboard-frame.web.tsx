import type { ReactNode } from 'react';

/** A browser makes room for its keyboard by itself. */
export const KeyboardFrame = ({ children }: { children: ReactNode }) => children;
