import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '@/components/common/Notice';
import { useAppNavigation } from '@/navigation/routes';

import { describeReaderState } from '../helpers/describeReaderState';
import { useReaderState, useReaderSupervisor } from '../hooks/useReader';
import { PanelMessage } from './PanelMessage';

export function ReaderPanel({ fallback }: { fallback: LabeledAction }): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const navigation = useAppNavigation();
  const supervisor = useReaderSupervisor();
  const state = useReaderState();
  if (state.status !== 'connected') {
    return (
      <PanelMessage
        icon="bluetooth-outline"
        title={describeReaderState(state)}
        message={t('reader.pairHint')}
        actions={[
          state.status === 'failed' && {
            label: t('common:actions.retry'),
            onPress: () => supervisor.retry(),
          },
          { label: t('reader.settings'), onPress: () => navigation.navigate('ReaderSettings') },
          state.status !== 'failed' && fallback,
        ]}
      />
    );
  }
  return (
    <PanelMessage
      icon="radio-outline"
      title={state.isReading ? t('reader.reading') : describeReaderState(state)}
      message={t(state.model.hasTrigger ? 'reader.triggerHint' : 'reader.buttonHint')}
      actions={[
        {
          label: t(state.isReading ? 'reader.stop' : 'reader.start'),
          onPress: () => supervisor.setReadingRequested(!state.isReading),
        },
      ]}
    />
  );
}
