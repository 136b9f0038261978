import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Colours, typeScale, useColours } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Colours;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  return <NativeText style={[typeScale[variant], { color: useColours()[tone] }, style]} {...rest} />;
}
