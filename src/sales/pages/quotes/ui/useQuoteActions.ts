import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/common/ActionSheet';
import type { ButtonProps } from '@/components/common/Button';
import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import type { HeaderAction } from '@/components/layout/Header';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useShareDocument } from '@/lib/documents/useShareDocument';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import {
  useApproveQuote,
  useDeleteQuote,
  useDuplicateQuote,
  useSetQuoteStatus,
} from '@/sales/hooks/useQuotes';
import { buildQuoteDocument } from '@/sales/quotes/quoteDocument';
import { countStockUnits } from '@/sales/quotes/quoteLines';
import { formatQuoteTitle } from '@/sales/quotes/quoteText';
import { STATUS_ACTIONS } from '@/sales/quotes/statusActions';

type Status = Schema<'UnapprovedQuoteStatus'>;

/** The status that the bottom bar offers beside Approve. */
const NEXT_STATUSES = { draft: 'sent', sent: 'lost', lost: 'draft', approved: 'draft' } as const;

interface QuoteActions {
  headerActions: HeaderAction[];
  menu: (MenuAction | false)[];
  footerButtons: ButtonProps[];
}

/** What can be done with the stored quote. While `isDirty`, the user is asked to save first. */
export function useQuoteActions(
  quote: Schema<'Quote'> | undefined,
  isDirty: boolean
): QuoteActions {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const canEdit = usePermission('edit_sales');
  const shareDocument = useShareDocument();
  const statusChange = useSetQuoteStatus();
  const approval = useApproveQuote();
  const duplication = useDuplicateQuote();
  const deleteAction = useDeleteAction(useDeleteQuote(), {
    record: quote && { id: quote.id, name: formatQuoteTitle(quote.number) },
    label: t('actions.delete'),
    message: t('deletion.message'),
    onDeleted: navigation.goBack,
  });
  if (quote === undefined) {
    return { headerActions: [], menu: [], footerButtons: [] };
  }
  const { id, event_id: eventId } = quote;

  const requireSaved = (action: () => unknown) => () =>
    isDirty ? showToast(t('saveFirst'), 'warning') : action();
  const setStatus = (status: Status): void => statusChange.mutate({ id, status });
  // A quote with an event is not reopened. It can be marked lost once the event is cancelled.
  const canChangeTo = (status: Status): boolean =>
    canEdit && status !== quote.status && (eventId === null || status === 'lost');
  const sharePdf = (): void =>
    shareDocument(settings => buildQuoteDocument(quote, settings.quote_terms, formatter));

  const duplicate = (): void =>
    duplication.mutate(id, {
      onSuccess: copy => {
        showToast(t('duplicated', { title: formatQuoteTitle(copy.number) }));
        navigation.replace('Quote', { id: copy.id });
      },
    });

  const confirmApproval = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('approval.title'),
      message: t('approval.message', { count: countStockUnits(quote.lines) }),
      confirmLabel: t('actions.approve'),
    });
    if (isConfirmed) {
      approval.mutate(id, { onSuccess: event => navigation.push('Event', { id: event.id }) });
    }
  };

  const listFooterButtons = (): ButtonProps[] => {
    if (eventId !== null) {
      return [
        { label: t('actions.openEvent'), onPress: () => navigation.push('Event', { id: eventId }) },
      ];
    }
    const nextStatus = NEXT_STATUSES[quote.status];
    const editorButtons: ButtonProps[] = [
      {
        label: t(`actions.${nextStatus}`),
        variant: 'outline',
        isDisabled: statusChange.isPending,
        onPress: () => setStatus(nextStatus),
      },
      { label: t('actions.approve'), isBusy: approval.isPending, onPress: confirmApproval },
    ];
    return canEdit ? editorButtons : [];
  };

  return {
    headerActions: [
      { icon: 'share-outline', label: t('actions.sharePdf'), onPress: requireSaved(sharePdf) },
    ],
    menu: [
      canEdit && {
        icon: 'copy-outline',
        label: t('actions.duplicate'),
        onPress: requireSaved(duplicate),
      },
      ...STATUS_ACTIONS.map(
        ({ status, icon }) =>
          canChangeTo(status) && {
            icon,
            label: t(`actions.${status}`),
            onPress: requireSaved(() => setStatus(status)),
          }
      ),
      eventId === null &&
        deleteAction && { ...deleteAction, onPress: requireSaved(deleteAction.onPress) },
    ],
    footerButtons: listFooterButtons(),
  };
}
