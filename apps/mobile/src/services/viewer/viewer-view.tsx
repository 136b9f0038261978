import type { ReactElement } from 'react';
import { ViewerFrame } from '@/platform/viewer-frame';
import { useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { viewer, viewerLoads } from './viewer';

/** Mounted once, at the root: a WebView can't change parents. */
export function ViewerView({ active }: { active: boolean }): ReactElement {
  const load = useObservable(viewerLoads);
  return <ViewerFrame key={load} attach={viewer.attach} active={active} title={strings.viewer.title} />;
}
