// How a selection shows in a phone's header and rows. A desk shows it in the table.

import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/common/ActionSheet';
import type { RowProps } from '@/components/common/Row';
import type { HeaderProps } from '@/components/layout/Header';
import { useIsDesk } from '@/theme/useIsDesk';

import type { Selection } from './useSelection';

/** What a list passes to a record's row component, which spreads it over its `Row`. */
export type RowOverrides = Pick<RowProps, 'isChecked' | 'action' | 'onPress' | 'onLongPress'>;

/** A long press starts selecting. From then on, the row is a checkbox. */
export function getSelectionOverrides(selection: Selection, id: string): RowOverrides {
  const toggle = (): void => selection.toggle(id);
  if (!selection.isActive) {
    return { onLongPress: toggle };
  }
  return {
    isChecked: selection.ids.has(id),
    action: null,
    onPress: toggle,
    onLongPress: toggle,
  };
}

interface SelectionHeader {
  /** Replaces the page's title, actions and menu while the user is selecting. */
  activeHeader: Pick<HeaderProps, 'title' | 'actions' | 'menu'> | undefined;
  /** The menu entry for users who cannot long-press. */
  startAction: MenuAction | false;
}

export function useSelectionHeader(selection: Selection): SelectionHeader {
  const { t } = useTranslation();
  if (useIsDesk()) {
    return { activeHeader: undefined, startAction: false };
  }
  const activeHeader: SelectionHeader['activeHeader'] = {
    title: t('selection.count', { count: selection.ids.size }),
    actions: [
      { icon: 'checkmark-done-outline', label: t('selection.all'), onPress: selection.selectAll },
      { icon: 'close', label: t('selection.end'), onPress: selection.end },
    ],
    menu: [],
  };
  return {
    activeHeader: selection.isActive ? activeHeader : undefined,
    startAction: {
      icon: 'checkmark-circle-outline',
      label: t('selection.start'),
      onPress: () => selection.select([]),
    },
  };
}
