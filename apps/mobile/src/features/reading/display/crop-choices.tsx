import type { ReadingChoices } from '@reader/core';
import { cropModeOf } from '@reader/pages';
import type { ReactElement } from 'react';
import { useReading } from '@/reader/reading';
import { cropSettingsOf } from '@/services/pages/choices';
import { Button, Choices, optionsOf, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { CropEditor } from './crop-editor';

const text = strings.reader.crop;

export function CropChoices(): ReactElement {
  const { pages, page, choices, choose, open } = useReading();
  const edit = (): void => open(<CropEditor />);
  const neverSet = choices.cropScope === 'all' && Object.values(choices.cropInsets).every((inset) => inset === 0);
  const pick = (cropMode: ReadingChoices['cropMode']): void =>
    cropMode === 'manual' && neverSet ? edit() : choose({ cropMode });
  const isReplaced = cropModeOf(cropSettingsOf(choices), pages.pages[page]?.side ?? 'whole') !== choices.cropMode;
  return (
    <>
      <Choices label={text.title} options={optionsOf(text.modes)} value={choices.cropMode} onChange={pick} />
      {isReplaced && (
        <Text variant="caption" tone="muted">
          {text.madeFor[choices.cropMadeFor]}
        </Text>
      )}
      {choices.cropMode === 'manual' && <Button icon="crop-outline" label={text.adjust} onPress={edit} />}
    </>
  );
}
