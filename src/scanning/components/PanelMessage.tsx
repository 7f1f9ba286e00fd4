import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import type { LabeledAction } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';

interface PanelMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The first is the main action. Entries that do not apply are `null` or `false`. */
  actions?: (LabeledAction | null | false)[];
}

/** Fills a `ScanPanel` with an instruction, or with the reason that its source cannot scan. */
export function PanelMessage({
  icon,
  title,
  message,
  actions = [],
}: PanelMessageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View className="max-w-[420px] items-center gap-1.5 p-4">
        <View className="mb-1 rounded-full bg-on-header/10 p-3">
          <Icon name={icon} size={28} color="on-header-accent" />
        </View>
        <Text variant="section" color="on-header" className="text-center">
          {title}
        </Text>
        <Text variant="detail" color="on-header-muted" className="text-center">
          {message}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap justify-center gap-2">
          {actions
            .flatMap(action => action || [])
            .map((action, index) => (
              <Button
                key={action.label}
                {...action}
                size="small"
                variant={index === 0 ? 'accent' : 'header'}
              />
            ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
