import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row, type RowProps } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { EmptyState } from '@/components/common/States';
import { Tile } from '@/components/common/Tile';
import { PickerSheet } from '@/components/list/PickerSheet';
import { findClashes } from '@/events/helpers/crewClashes';
import { useSetAssignment } from '@/events/hooks/useCrew';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import type { Schema } from '@/lib/api/types';

import type { RosterKind, RosterRecord } from './rosterKind';

interface AssignmentSectionProps<Item extends RosterRecord, SortField extends string> {
  eventId: string;
  crew: Schema<'EventCrew'>;
  kind: RosterKind<Item, SortField>;
  assigned: Item[];
  canEdit: boolean;
}

/** The staff or the vehicles of an event. */
export function AssignmentSection<Item extends RosterRecord, SortField extends string>(
  props: AssignmentSectionProps<Item, SortField>
): ReactElement {
  const { eventId, crew, kind, assigned, canEdit } = props;
  const { t } = useTranslation('events');
  const [isPicking, setIsPicking] = useState(false);
  const setAssignment = useSetAssignment(eventId);

  function assign({ id }: Item, isAssigned: boolean): void {
    setAssignment.mutate({ kind: kind.name, id, isAssigned });
  }

  function describe(record: Item): RowProps {
    const description = kind.describe(record);
    const clashes = findClashes(crew, [record]);
    return clashes
      ? {
          ...description,
          subtitle: t('crew.alsoOn', { events: clashes.events }),
          leading: <Tile icon="warning-outline" tone="warning" />,
        }
      : description;
  }

  function renderAssignedRow(record: Item): ReactElement {
    const { action, ...row } = describe(record);
    return (
      <Row
        key={record.id}
        {...row}
        action={
          <View className="flex-row gap-1">
            {action}
            {canEdit && (
              <IconButton
                variant="plain"
                icon="close"
                label={t('crew.unassign', { name: row.title })}
                onPress={() => assign(record, false)}
              />
            )}
          </View>
        }
      />
    );
  }

  function renderPickerRow(record: Item): ReactElement {
    const isAssigned = assigned.some(({ id }) => id === record.id);
    return (
      <Row
        {...describe(record)}
        action={undefined}
        isChecked={isAssigned}
        trailing={findClashes(crew, [record]) && <Pill tone="warning" label={t('crew.clash')} />}
        onPress={() => assign(record, !isAssigned)}
      />
    );
  }

  return (
    <Section
      title={t(`${kind.name}.section`)}
      action={canEdit && { label: t(`${kind.name}.assign`), onPress: () => setIsPicking(true) }}>
      <RowGroup>
        {assigned.length === 0 && (
          <Row
            title={t(`${kind.name}.noneAssigned`)}
            titleColor="muted"
            leading={<Tile icon={kind.icon} tone="neutral" />}
          />
        )}
        {assigned.map(renderAssignedRow)}
      </RowGroup>
      {isPicking && (
        <AssignmentSheet
          kind={kind}
          renderRow={renderPickerRow}
          onCreated={record => assign(record, true)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

interface AssignmentSheetProps<Item extends RosterRecord, SortField extends string> {
  kind: RosterKind<Item, SortField>;
  renderRow: (record: Item) => ReactElement;
  onCreated: (record: Item) => void;
  onClose: () => void;
}

function AssignmentSheet<Item extends RosterRecord, SortField extends string>({
  kind,
  renderRow,
  onCreated,
  onClose,
}: AssignmentSheetProps<Item, SortField>): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const { useList, FormSheet } = kind;
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = useList({ active: true, search: useDebouncedValue(search) });
  if (isCreating) {
    return <FormSheet onSaved={onCreated} onClose={() => setIsCreating(false)} />;
  }
  return (
    <PickerSheet
      title={t(`${kind.name}.assign`)}
      search={search}
      onSearchChange={setSearch}
      query={query}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={kind.icon}
          title={t(`${kind.name}.emptyTitle`)}
          message={t(`${kind.name}.emptyMessage`)}
        />
      }
      footer={
        <>
          <Button
            variant="outline"
            icon="add"
            label={t(`${kind.name}.new`)}
            onPress={() => setIsCreating(true)}
            className="flex-[2]"
          />
          <Button label={t('common:actions.done')} onPress={onClose} className="flex-1" />
        </>
      }
      onClose={onClose}
    />
  );
}
