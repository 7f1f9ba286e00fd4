import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

interface BatchCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  message: string;
  /** Notices. */
  children: ReactNode;
}

export function BatchCard({
  icon,
  title,
  subtitle,
  message,
  children,
}: BatchCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <View className="items-center gap-1">
        <View className="mb-2 rounded-full bg-accent/10 p-4">
          <View className="rounded-full bg-accent/15 p-5">
            <Icon name={icon} size={44} color="accent-text" />
          </View>
        </View>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="figure"
          className="max-w-full text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="row" numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        ) : null}
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
