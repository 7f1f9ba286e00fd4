import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { getPresetPower, POWER_PRESETS } from '@/lib/rfid/power';
import type { ConnectedReaderState } from '@/lib/rfid/readerState';

interface PowerPresetsProps {
  reader: ConnectedReaderState;
  /** `null` is the maximum of whichever model is connected. */
  onChange: (powerDbm: number | null) => void;
  isOnHeader?: boolean;
}

export function PowerPresets({ reader, onChange, isOnHeader }: PowerPresetsProps): ReactElement {
  const { t } = useTranslation('hardware');
  const { powerDbm, powerRange } = reader;
  return (
    <SegmentedControl
      segments={POWER_PRESETS.map(preset => ({
        value: String(getPresetPower(preset, powerRange)),
        label: t(`power.presets.${preset}`),
      }))}
      isOnHeader={isOnHeader}
      value={String(powerDbm)}
      onChange={value => onChange(Number(value) === powerRange.maxDbm ? null : Number(value))}
    />
  );
}
