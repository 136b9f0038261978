import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { guardLeaving } from '@/platform/guard-leaving';
import { confirmLoss } from './dialog';
import { goBack } from './go-back';
import * as strings from './strings';

/** Asks before a screen with unsaved changes is left. Gives the function that leaves it after saving. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isGuarding = useIsFocused() && hasChanges;
  const isSaved = useRef(false);
  const lift = useRef<() => void>(undefined);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isSaved.current && !(await confirmLoss(strings.editors.discard))) return;
    lift.current?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => (lift.current = isGuarding ? guardLeaving(goBack) : undefined), [isGuarding]);

  return () => {
    isSaved.current = true;
    goBack();
  };
}
