import type { ReactElement, ReactNode } from 'react';

import { TagOutboxContext } from '../hooks/useTagOutbox';
import { useTagUpload } from '../hooks/useTagUpload';

/** Saves written tags to the server, also after the user has left the Write tags screen. */
export function TagOutboxProvider({ children }: { children: ReactNode }): ReactElement {
  return <TagOutboxContext value={useTagUpload()}>{children}</TagOutboxContext>;
}
