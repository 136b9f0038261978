import { type ReactElement, useLayoutEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/data';
import { displayChanged } from '@/data/settings/display';
import { setSystemParts } from '@/platform/appearance';
import { Choices, chosenScheme, optionsOf, Section } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.reader.appearance;

/** Hands the saved choice to the theme, which lies below the store. */
export function FollowAppearance(): null {
  const { appearance } = useAppSelector((state) => state.display);
  useLayoutEffect(() => {
    const scheme = appearance === 'system' ? null : appearance;
    chosenScheme.set(scheme);
    setSystemParts(scheme);
  }, [appearance]);
  return null;
}

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { appearance } = useAppSelector((state) => state.display);
  return (
    <Section title={words.title}>
      <Choices
        label={words.title}
        options={optionsOf(words.choices)}
        value={appearance}
        onChange={(chosen) => dispatch(displayChanged({ appearance: chosen }))}
      />
    </Section>
  );
}
