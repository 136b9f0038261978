import type { ComponentProps, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { Button } from '@/ui';
import { requireOnline } from './require-online';

/** The props of a control that needs a connection. Offline it fades, and a tap only says why. */
export function useOnlineAction(act: () => void): { style?: ViewStyle; onPress(): void } {
  return {
    style: useOnline() ? undefined : { opacity: 0.4 },
    onPress: () => void requireOnline().then((online) => online && act()),
  };
}

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'style'> & { onPress(): void };

export function OnlineButton({ onPress, ...button }: Props): ReactElement {
  return <Button {...button} {...useOnlineAction(onPress)} />;
}
