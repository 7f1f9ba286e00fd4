import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the title of the browser's tab, and of the screen in the iOS back menu. */
export function useScreenTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
