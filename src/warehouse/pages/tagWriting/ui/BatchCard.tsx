import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { HeroIcon } from '@/components/common/HeroIcon';
import type { IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsCompact } from '@/theme/useIsCompact';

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
  // On a small screen the icon would push the outcome of a write out of view.
  const hasIcon = !useIsCompact();
  return (
    <Card className="gap-3 p-4">
      <View className="items-center gap-1">
        {hasIcon && <HeroIcon name={icon} />}
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="figure"
          className="mt-2 max-w-full text-center">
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
