import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { LabeledAction } from './Notice';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A count or summary beside the title. */
  summary?: string;
  action?: LabeledAction | false;
  children?: ReactNode;
}

export function Section({ title, summary, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3">
        <Text role="heading" aria-level={2} variant="section" className="mr-auto max-w-full py-2">
          {title}
        </Text>
        {summary ? (
          <Text variant="label" color="muted" className="max-w-full">
            {summary}
          </Text>
        ) : null}
        {action && <Button {...action} variant="link" size="small" className="max-w-full" />}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
