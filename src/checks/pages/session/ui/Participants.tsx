import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { CheckState } from '@/sync/engine/checks/checkState';
import { useIsCompact } from '@/theme/useIsCompact';

const MAX_AVATAR_COUNT = 3;
const STATE_TONES = { connected: 'success', disconnected: 'warning', left: 'neutral' } as const;

interface ParticipantAvatarsProps {
  check: CheckState;
  onPress: () => void;
}

export function ParticipantAvatars({
  check,
  onPress,
}: ParticipantAvatarsProps): ReactElement | null {
  const { t } = useTranslation('checks');
  const avatarCount = useIsCompact() ? 1 : MAX_AVATAR_COUNT;
  const present = check.participants.filter(participant => participant.state === 'connected');
  if (present.length === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('participants.count', { count: present.length })}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-row items-center justify-end pl-2 active:opacity-70">
      {present.slice(0, avatarCount).map(({ user_id, device_id, name }) => (
        <View key={user_id + device_id} className="-ml-2 rounded-full border-2 border-header">
          <Avatar name={name ?? t('participants.unnamed')} size={28} />
        </View>
      ))}
      {present.length > avatarCount && (
        <Text variant="pill" color="on-header-muted" className="ml-1">
          {`+${present.length - avatarCount}`}
        </Text>
      )}
    </Pressable>
  );
}

interface ParticipantsSheetProps {
  check: CheckState;
  onClose: () => void;
}

export function ParticipantsSheet({ check, onClose }: ParticipantsSheetProps): ReactElement {
  const { t } = useTranslation('checks');
  const { formatDateTime } = useFormatter();
  return (
    <Sheet title={t('participants.title')} onClose={onClose}>
      <Text color="muted">{t('participants.hint')}</Text>
      {check.participants.length > 0 && (
        <RowGroup>
          {check.participants.map(participant => {
            const { user_id, device_id, state, pending_count, last_seen_at } = participant;
            const name = participant.name ?? t('participants.unnamed');
            return (
              <Row
                key={user_id + device_id}
                title={name}
                subtitle={joinDetails(
                  state !== 'connected' &&
                    t('participants.lastSeen', { time: formatDateTime(last_seen_at) }),
                  pending_count > 0 && t('participants.pending', { total: pending_count })
                )}
                leading={<Avatar name={name} />}
                trailing={
                  <Pill label={t(`participants.states.${state}`)} tone={STATE_TONES[state]} />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
