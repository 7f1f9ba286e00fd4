import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MenuAction } from '@/components/common/ActionSheet';
import { Button, type ButtonProps } from '@/components/common/Button';
import { isEventOpen } from '@/events/helpers/schedule';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useOpenChecks, useStartCheck } from '@/sync/hooks/useChecks';

/** Returns the bottom bar with the event's next steps, or `null` when the user has none. */
export function useEventFooter(
  event: Schema<'Event'> | undefined,
  closeAction: MenuAction | false
): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const canScan = usePermission('scan');
  const canPick = usePermission('edit_pick_lists');
  const openChecks = useOpenChecks();
  const startCheck = useStartCheck();
  if (event === undefined || !isEventOpen(event)) {
    return null;
  }
  const eventId = event.id;

  function createCheckButton(
    kind: 'dispatch' | 'return',
    expectedCount: number
  ): ButtonProps | false {
    const isOpen = openChecks.some(
      ({ header }) => header?.event_id === eventId && header.kind === kind
    );
    return (
      canScan &&
      (isOpen || expectedCount > 0) && {
        icon: kind === 'dispatch' ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline',
        label: t(`detail.${kind}.${isOpen ? 'join' : 'start'}`),
        onPress: () =>
          navigation.navigate('CheckSession', { id: startCheck({ kind, event_id: eventId }) }),
      }
    );
  }

  const isOver = event.status === 'returned' && event.out_count === 0;
  const dispatchButton = createCheckButton('dispatch', event.to_dispatch_count);
  const returnButton = createCheckButton('return', event.out_count);
  const isOutbound =
    (event.status === 'planned' || event.status === 'dispatched') && !event.is_overdue;
  const buttons = [
    isOver && closeAction,
    ...(isOutbound ? [dispatchButton, returnButton] : [returnButton, dispatchButton]),
    canPick &&
      event.picked_count + event.out_count === 0 && {
        icon: 'list-outline' as const,
        label: t('detail.buildPickList'),
        onPress: () => navigation.navigate('PickList', { eventId }),
      },
  ].filter(button => button !== false);
  return buttons.length === 0 ? null : (
    <View className="flex-1 gap-2">
      {buttons.map(({ icon, label, onPress }, index) => (
        <Button
          key={label}
          icon={icon}
          label={label}
          onPress={onPress}
          variant={index === 0 ? 'primary' : 'outline'}
          size={index === 0 ? 'large' : 'small'}
        />
      ))}
    </View>
  );
}
