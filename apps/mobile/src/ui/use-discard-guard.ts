import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmLoss } from './dialog';
import { goBack } from './go-back';
import * as strings from './strings';

/** Asks before a screen with unsaved changes is left. Gives the function that leaves it after saving. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmLoss(strings.editors.discard))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges || Platform.OS !== 'web') return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasChanges]);

  return () => {
    isSaved.current = true;
    goBack();
  };
}
