import type { ShelfSort } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/data';
import { shelfChanged, type ShelfSettings } from '@/data/settings/shelf';
import { Choices, type IconName, ListRow, optionsOf, Section, Panel } from '@/ui';
import * as strings from '@/ui/strings';

const { view } = strings.library;

const SORT_ICONS: Record<ShelfSort, IconName> = {
  title: 'text-outline',
  author: 'person-outline',
  added: 'calendar-outline',
  lastOpened: 'time-outline',
  manual: 'hand-left-outline',
};

export function ViewPanel({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.shelf);
  const change = (changes: Partial<ShelfSettings>): void => void dispatch(shelfChanged(changes));
  return (
    <Panel title={view.title} onClose={onClose}>
      <Section title={view.layout}>
        <Choices
          label={view.layout}
          options={optionsOf(view.layouts).map((option) => ({ ...option, icon: `${option.value}-outline` as const }))}
          value={settings.layout}
          onChange={(layout) => change({ layout })}
        />
      </Section>
      <Section title={view.coverSize}>
        <Choices
          label={view.coverSize}
          options={optionsOf(view.coverSizes)}
          value={settings.coverSize}
          onChange={(coverSize) => change({ coverSize })}
        />
      </Section>
      <Section title={view.sort}>
        <View role="radiogroup" aria-label={view.sort}>
          {optionsOf(view.sorts).map(({ value: sort, label }) => (
            <ListRow
              key={sort}
              icon={SORT_ICONS[sort]}
              label={label}
              selected={sort === settings.sort}
              onPress={() => change({ sort })}
            />
          ))}
        </View>
      </Section>
    </Panel>
  );
}
