import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';

import { applyToRecords, type BulkAction } from './bulkAction';
import { BulkFailureSheet, BulkProgressSheet } from './BulkSheets';
import { SelectionBar } from './SelectionBar';
import type { RecordSelection } from './useRecordSelection';

/** A run that ends sooner shows no progress sheet, which would only flicker. */
const PROGRESS_DELAY_MS = 400;

interface BulkRun<Item> {
  action: BulkAction<Item>;
  records: Item[];
  abortController: AbortController;
}

interface BulkActionViews {
  bar: ReactNode;
  /** The progress or the failures. It outlives `bar`, which leaves with the last selected row. */
  sheet: ReactNode;
}

/** Offers `actions` for the selection. The records that an action did not change stay selected. */
export function useBulkActions<Item extends { id: string }>(
  actions: BulkAction<Item>[],
  selection: RecordSelection<Item>,
  getName: (record: Item) => string
): BulkActionViews {
  const [attemptedCount, setAttemptedCount] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ action, records, abortController: { signal } }: BulkRun<Item>) =>
      applyToRecords(records, action.apply, { signal, onProgress: setAttemptedCount }),
    onSuccess({ doneCount, failures, stoppedRecords }, { action }) {
      if (doneCount > 0) {
        showToast(action.getDoneMessage(doneCount));
      }
      const unchangedRecords = [...failures.map(({ record }) => record), ...stoppedRecords];
      if (unchangedRecords.length > 0) {
        selection.select(unchangedRecords.map(record => record.id));
      } else {
        selection.end();
      }
    },
  });
  const isSlow = useDebouncedValue(mutation.isPending, PROGRESS_DELAY_MS);

  const listTargets = ({ appliesTo }: BulkAction<Item>): Item[] =>
    appliesTo ? selection.records.filter(appliesTo) : selection.records;

  async function startRun(action: BulkAction<Item>): Promise<void> {
    const { label: confirmLabel, isDestructive } = action;
    const records = listTargets(action);
    const confirmation = action.getConfirmation?.(records.length);
    if (
      confirmation &&
      !(await askConfirmation({ ...confirmation, confirmLabel, isDestructive }))
    ) {
      return;
    }
    setAttemptedCount(0);
    mutation.mutate({ action, records, abortController: new AbortController() });
  }

  function renderSheet(): ReactNode {
    if (mutation.isPending && isSlow) {
      const { action, records, abortController } = mutation.variables;
      return (
        <BulkProgressSheet
          title={action.label}
          attemptedCount={attemptedCount}
          totalCount={records.length}
          onStop={() => abortController.abort()}
        />
      );
    }
    const failures = mutation.data?.failures ?? [];
    return (
      failures.length > 0 && (
        <BulkFailureSheet
          failures={failures.map(({ record, error }) => ({ name: getName(record), error }))}
          onClose={mutation.reset}
        />
      )
    );
  }

  const applicableActions = actions.filter(action => listTargets(action).length > 0);
  const hasApplicableAction = applicableActions.length > 0;
  const menuActions = (hasApplicableAction ? applicableActions : actions).map(action => ({
    icon: action.icon,
    label: action.label,
    isDestructive: action.isDestructive,
    onPress: () => startRun(action),
  }));
  return {
    bar: (
      <SelectionBar
        selection={selection}
        actions={menuActions}
        isDisabled={mutation.isPending || !hasApplicableAction}
      />
    ),
    sheet: renderSheet(),
  };
}
