import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Tile } from '@/components/common/Tile';
import { optionalSchema, textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { OptionSheet } from '@/components/list/OptionSheet';
import { EventPickerSheet } from '@/events/components/EventPickerSheet';
import { LIMITS } from '@/lib/api/generated/limits';
import { usePermission } from '@/lib/workspace';
import { isUsable } from '@/sync/engine/assetIndex';
import type { MoveTarget } from '@/sync/engine/syncEngine';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { useCurrentEvents } from '@/sync/hooks/useChecks';
import { useSyncStatus } from '@/sync/hooks/useSyncEngine';
import { ASSET_STATUSES, type AssetStatus, STATUS_STYLES } from '@/warehouse/helpers/assetSummary';
import { useMoveWithToast } from '@/warehouse/hooks/useMoveWithToast';

interface MoveSheetProps {
  assetIds: string[];
  /** Skips the choice of a status. */
  initialStatus?: Exclude<AssetStatus, 'warehouse'>;
  /** How the assets were identified, for their history. */
  source?: MoveTarget['source'];
  onMoved?: () => void;
  onClose: () => void;
}

/** Changes the status of assets. The move is queued, so it works without a connection. */
export function MoveSheet({
  assetIds,
  initialStatus,
  source,
  onMoved,
  onClose,
}: MoveSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const [status, setStatus] = useState(initialStatus);
  const canMarkLost = usePermission('manage_assets');
  const moveAssets = useMoveWithToast();
  const contentCount = useMovedContentCount(assetIds);
  const title = t('move.title', { count: assetIds.length });

  function finish(target: MoveTarget, eventName?: string): void {
    onClose();
    moveAssets(assetIds, { ...target, source }, eventName);
    onMoved?.();
  }

  if (status === 'event') {
    return (
      <EventStep
        title={title}
        onSelect={({ id, name }) => finish({ status, event_id: id }, name)}
        onClose={onClose}
      />
    );
  }
  const contentNotice = contentCount > 0 && (
    <Notice
      tone="info"
      icon="briefcase-outline"
      message={t('move.withContents', { count: contentCount })}
    />
  );
  if (status !== undefined) {
    return (
      <NoteStep
        status={status}
        count={assetIds.length}
        notice={contentNotice}
        onSubmit={note => finish({ status, note })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {contentNotice}
      <RowGroup>
        {ASSET_STATUSES.filter(target => target !== 'lost' || canMarkLost).map(target => (
          <Row
            key={target}
            title={t(`move.targets.${target}`)}
            subtitle={t(`move.hints.${target}`)}
            leading={<Tile {...STATUS_STYLES[target]} />}
            trailing={target === 'warehouse' ? null : undefined}
            onPress={() =>
              target === 'warehouse' ? finish({ status: target }) : setStatus(target)
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Counts the assets that move only because they are packed in one of `assetIds`. */
function useMovedContentCount(assetIds: string[]): number {
  const index = useAssetIndex();
  const contents = assetIds.flatMap(id => index.listCaseContents(id)).filter(isUsable);
  return new Set([...assetIds, ...contents.map(asset => asset.id)]).size - assetIds.length;
}

interface EventStepProps {
  title: string;
  onSelect: (event: { id: string; name: string }) => void;
  onClose: () => void;
}

function EventStep({ title, onSelect, onClose }: EventStepProps): ReactElement {
  const storedEvents = useCurrentEvents();
  if (useSyncStatus().isOnline || storedEvents.length === 0) {
    return <EventPickerSheet staysOpen title={title} onSelect={onSelect} onClose={onClose} />;
  }
  return (
    <OptionSheet
      title={title}
      options={storedEvents.map(({ id, name, venue }) => ({
        value: id,
        label: name,
        description: venue,
      }))}
      value={null}
      onSelect={id => storedEvents.filter(event => event.id === id).forEach(onSelect)}
      onClose={onClose}
    />
  );
}

const noteSchema = z.object({ note: optionalSchema(textSchema(LIMITS.LongText)) });

interface NoteStepProps {
  status: 'maintenance' | 'lost';
  count: number;
  notice: ReactElement | false;
  onSubmit: (note: string | null) => void;
  onClose: () => void;
}

function NoteStep({ status, count, notice, onSubmit, onClose }: NoteStepProps): ReactElement {
  const { t } = useTranslation('assets');
  const form = useSaveForm({
    schema: noteSchema,
    initialValues: { note: '' },
    save: async ({ note }) => note,
    onSaved: onSubmit,
  });
  const label = t(status === 'lost' ? 'move.markLost' : 'actions.sendToMaintenance');
  return (
    <FormSheet
      title={t(`move.noteTitles.${status}`, { count })}
      form={form}
      submitLabel={label}
      onClose={onClose}>
      {notice}
      <TextField
        control={form.control}
        name="note"
        kind="multiline"
        label={t(`move.notes.${status}`)}
        placeholder={t('move.optional')}
      />
    </FormSheet>
  );
}
