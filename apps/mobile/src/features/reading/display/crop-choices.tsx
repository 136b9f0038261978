import type { ReadingChoices } from '@reader/core';
import type { ReactElement } from 'react';
import { useReading } from '@/reader/reading';
import { Button, Choices, optionsOf } from '@/ui';
import * as strings from '@/ui/strings';
import { CropEditor } from './crop-editor';

const text = strings.reader.crop;

export function CropChoices(): ReactElement {
  const { choices, choose, open } = useReading();
  const edit = (): void => open(<CropEditor />);
  const neverSet = choices.cropScope === 'all' && Object.values(choices.cropInsets).every((inset) => inset === 0);
  const pick = (cropMode: ReadingChoices['cropMode']): void =>
    cropMode === 'manual' && neverSet ? edit() : choose({ cropMode });
  return (
    <>
      <Choices label={text.title} options={optionsOf(text.modes)} value={choices.cropMode} onChange={pick} />
      {choices.cropMode === 'manual' && <Button icon="crop-outline" label={text.adjust} onPress={edit} />}
    </>
  );
}
