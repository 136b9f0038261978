import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type Colours, useColours } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
