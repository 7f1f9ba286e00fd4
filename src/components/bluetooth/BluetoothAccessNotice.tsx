import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAdapters } from '@/lib/ports/adapters';
import type { BluetoothAccess } from '@/lib/ports/bluetooth.port';

type AccessProblem = Exclude<BluetoothAccess, 'granted'>;

export function isAccessProblem(reason: string): reason is AccessProblem {
  return reason === 'denied' || reason === 'powered_off' || reason === 'unsupported';
}

export function BluetoothAccessNotice({ problem }: { problem: AccessProblem }): ReactElement {
  const { t } = useTranslation(['hardware', 'common']);
  const { openSettings } = useAdapters().device;
  const action =
    problem === 'denied' && openSettings !== null
      ? { label: t('common:actions.openSettings'), onPress: openSettings }
      : undefined;
  return <Notice tone="warning" message={t(`bluetooth.${problem}`)} action={action} />;
}
