import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/States';
import { textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { PickerSheet } from '@/components/list/PickerSheet';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import { CLIENT_KINDS } from '@/sales/clientKinds';
import { useClients, useSaveClient } from '@/sales/hooks/useClients';

import { ClientRow } from './ClientRow';

interface ClientPickerSheetProps {
  onSelect: (client: Schema<'Client'>) => void;
  onClose: () => void;
}

/** Picks an active client, or creates one without leaving the form beneath it. */
export function ClientPickerSheet({ onSelect, onClose }: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = useClients({ active: true, search: useDebouncedValue(search) });

  function selectClient(client: Schema<'Client'>): void {
    onClose();
    onSelect(client);
  }

  if (isCreating) {
    return (
      <NewClientSheet
        initialName={search}
        onSelect={selectClient}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <PickerSheet
      title={t('choose')}
      search={search}
      onSearchChange={setSearch}
      query={query}
      renderRow={client => <ClientRow client={client} onPress={() => selectClient(client)} />}
      empty={
        <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      footer={
        <Button
          variant="outline"
          icon="add"
          label={t('new')}
          onPress={() => setIsCreating(true)}
          className="flex-1"
        />
      }
      onClose={onClose}
    />
  );
}

const newClientSchema = z.object({ kind: z.enum(CLIENT_KINDS), name: textSchema(LIMITS.Name) });

function NewClientSheet({
  initialName,
  onSelect,
  onClose,
}: ClientPickerSheetProps & { initialName: string }): ReactElement {
  const { t } = useTranslation('clients');
  const form = useSaveForm({
    schema: newClientSchema,
    initialValues: { kind: 'company', name: initialName },
    save: useSaveClient(),
    onSaved: onSelect,
  });
  const segments = CLIENT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }));
  return (
    <FormSheet title={t('new')} form={form} onClose={onClose}>
      <SegmentedField
        control={form.control}
        name="kind"
        label={t('fields.kind')}
        segments={segments}
      />
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('fields.name')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
