import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountWithPill } from '@/components/common/AmountWithPill';
import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { type EntryState, getEntryState, getEntryTitle, getSignedAmount } from '@/finance/entries';
import { useMarkEntryPaid } from '@/finance/hooks/useFinance';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import type { Tone } from '@/theme/tones';

interface EntryProps {
  entry: Schema<'FinanceEntry'>;
}

const STATE_TONES: Record<EntryState, Tone> = {
  open: 'neutral',
  overdue: 'danger',
  paid: 'success',
};

export function EntryStatePill({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation('finance');
  const state = getEntryState(entry);
  return <Pill tone={STATE_TONES[state]} label={t(`state.${state}`)} />;
}

function PaidCheckbox({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation('finance');
  const markPaid = useMarkEntryPaid();
  if (entry.paid) {
    return (
      <View className="h-11 w-11 items-center justify-center">
        <Icon name="checkbox" size={22} color="success" />
      </View>
    );
  }
  return (
    <IconButton
      variant="plain"
      icon="square-outline"
      label={t('markEntryPaid', { title: getEntryTitle(entry) })}
      isDisabled={markPaid.isPending}
      onPress={() => markPaid.mutate(entry.id)}
    />
  );
}

export function EntryRow({
  entry,
  showsEvent,
  ...overrides
}: EntryProps & RowOverrides & { showsEvent?: boolean }): ReactElement {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const canEdit = usePermission('edit_finance');
  const dueDate = t('due', { date: formatDate(entry.due_date) });
  return (
    <Row
      title={getEntryTitle(entry)}
      subtitle={showsEvent && entry.event_name ? `${dueDate}\n${entry.event_name}` : dueDate}
      trailing={
        <AmountWithPill amount={getSignedAmount(entry)} pill={<EntryStatePill entry={entry} />} />
      }
      action={canEdit && <PaidCheckbox entry={entry} />}
      onPress={() => navigation.push('FinanceEntry', { id: entry.id })}
      {...overrides}
    />
  );
}
