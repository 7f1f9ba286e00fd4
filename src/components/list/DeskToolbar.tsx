import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface DeskToolbarProps {
  tabs?: ReactNode;
  searchField?: ReactNode;
  chips?: ReactNode;
}

/** The controls above a table, in one row where they fit. */
export function DeskToolbar({ tabs, searchField, chips }: DeskToolbarProps): ReactElement | null {
  if (!tabs && !searchField && !chips) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-4 pt-3">
      {tabs ? <View className="w-[300px]">{tabs}</View> : null}
      {searchField ? <View className="min-w-[280px] flex-1">{searchField}</View> : null}
      {chips ? <View className="max-w-full flex-row flex-wrap gap-x-2">{chips}</View> : null}
    </View>
  );
}
