import type { Events } from '@reader/viewer/client';
import { useEffect, useEffectEvent } from 'react';
import { viewer } from './viewer';

export function useViewerEvent<Name extends keyof Events>(name: Name, listener: (payload: Events[Name]) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => viewer.on(name, (payload) => hear(payload)), [name]);
}
