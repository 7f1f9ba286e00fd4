import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAppNavigation } from '@/navigation/routes';

import { describeReaderState } from '../helpers/describeReaderState';
import { useReaderState, useReaderSupervisor } from '../hooks/useReader';

/** For a screen that needs the reader: says why it is not connected, and offers the remedy. */
export function ReaderNotice(): ReactElement | null {
  const { t } = useTranslation(['hardware', 'common']);
  const navigation = useAppNavigation();
  const supervisor = useReaderSupervisor();
  const state = useReaderState();
  if (state.status === 'connected') {
    return null;
  }
  const action =
    state.status === 'failed' && state.reason === 'link_lost'
      ? { label: t('common:actions.retry'), onPress: () => supervisor.retry() }
      : { label: t('reader.setUp'), onPress: () => navigation.navigate('ReaderSettings') };
  return (
    <Notice
      tone="warning"
      icon="bluetooth-outline"
      message={describeReaderState(state)}
      action={state.status === 'failed' || state.status === 'disconnected' ? action : undefined}
    />
  );
}
