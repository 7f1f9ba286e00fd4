import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import { ClientPickerSheet } from '@/sales/components/ClientPickerSheet';
import { ClientRow } from '@/sales/components/ClientRow';
import { useClient } from '@/sales/hooks/useClients';
import type { Job, QuoteControl } from '@/sales/quotes/quoteForm';
import { adjustLineDays, countQuoteDays } from '@/sales/quotes/quoteLines';

import { JobSheet } from './JobSheet';

interface RowProps {
  control: QuoteControl;
  isReadOnly: boolean;
}

type QuoteOverviewProps = RowProps & { savedClient?: Schema<'Client'> };

/** Who the quote is for, and when and where the job is. */
export function QuoteOverview({ savedClient, ...rowProps }: QuoteOverviewProps): ReactElement {
  return (
    <RowGroup>
      <QuoteClientRow {...rowProps} savedClient={savedClient} />
      <JobRow {...rowProps} />
    </RowGroup>
  );
}

function QuoteClientRow({ control, savedClient, isReadOnly }: QuoteOverviewProps): ReactElement {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name: 'client_id' });
  const isSavedClient = field.value === savedClient?.id;
  const pickedClient = useClient(isSavedClient ? undefined : field.value).data;
  const client = isSavedClient ? savedClient : pickedClient;
  const onPress = (): void =>
    isReadOnly ? navigation.push('Client', { id: field.value }) : setIsPicking(true);
  return (
    <>
      {client ? (
        <ClientRow client={client} onPress={onPress} />
      ) : (
        <Row
          title={t(field.value ? 'client' : 'chooseClient')}
          subtitle={fieldState.error?.message}
          titleColor={fieldState.invalid ? 'danger' : 'foreground'}
          leading={
            <Tile icon="person-add-outline" tone={fieldState.invalid ? 'danger' : 'accent'} />
          }
          onPress={onPress}
        />
      )}
      {isPicking && (
        <ClientPickerSheet
          onSelect={({ id }) => field.onChange(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function JobRow({ control, isReadOnly }: RowProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatDateRange } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { value: job, onChange: setJob } = useController({ control, name: 'job' }).field;
  const { value: lines, onChange: setLines } = useController({ control, name: 'lines' }).field;

  function applyJob(editedJob: Job): void {
    setJob(editedJob);
    setLines(adjustLineDays(lines, job, editedJob));
    setIsEditing(false);
  }

  return (
    <>
      <Row
        title={joinDetails(
          formatDateRange(job.start_date, job.end_date),
          t('dayCount', { count: countQuoteDays(job) })
        )}
        subtitle={joinDetails(job.name, job.venue) || (isReadOnly ? undefined : t('job.prompt'))}
        leading={<Tile icon="calendar-outline" />}
        onPress={isReadOnly ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <JobSheet job={job} onApply={applyJob} onClose={() => setIsEditing(false)} />}
    </>
  );
}
