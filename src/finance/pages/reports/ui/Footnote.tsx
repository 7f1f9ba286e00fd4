import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" className="px-1">
      {children}
    </Text>
  );
}
