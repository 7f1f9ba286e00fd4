import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { type Tone, TONES } from '@/theme/tones';
import type { BatchStep, StepStatus } from '@/warehouse/tagging/tagBatch';

const APPEARANCES: Record<StepStatus, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'ellipse-outline', tone: 'neutral' },
  skipped: { icon: 'play-skip-forward-circle-outline', tone: 'warning' },
  tagged: { icon: 'checkmark-circle-outline', tone: 'neutral' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
};

export function StepRow({ step, onPress }: { step: BatchStep; onPress: () => void }): ReactElement {
  const { t } = useTranslation('hardware');
  const { asset, status } = step;
  const { icon, tone } = APPEARANCES[status];
  return (
    <Row
      title={asset.code}
      leading={<Icon name={icon} color={TONES[tone].color} />}
      trailing={
        status === 'waiting' ? undefined : <Pill tone={tone} label={t(`tags.statuses.${status}`)} />
      }
      onPress={onPress}
    />
  );
}
