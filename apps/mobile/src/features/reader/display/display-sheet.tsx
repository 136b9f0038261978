import type { ReactElement } from 'react';
import { Choices, optionsOf, Section, Sheet } from '@/ui';
import * as strings from '@/ui/strings';
import { useReading } from '../reading';
import { CropChoices } from './crop-choices';
import { ScanSection } from './scan-section';
import { mostlySpreads } from './split-rules';
import { OriginalColours, ThemeChoices } from './theme-choices';

const { display, theme, crop } = strings.reader;

export function DisplaySheet(): ReactElement {
  const { book, pages, choices, choose, close } = useReading();
  const scan = book.format === 'djvu' && <ScanSection />;
  // In a book of spreads, splitting is what the reader has come for.
  const scanFirst = mostlySpreads(pages.sheets);
  return (
    <Sheet clear title={display.title} onClose={close}>
      {scanFirst && scan}
      <Section title={theme.title}>
        <ThemeChoices />
      </Section>
      <Section title={display.turnMode}>
        <Choices
          label={display.turnMode}
          options={optionsOf(display.turnModes)}
          value={choices.turnMode}
          onChange={(turnMode) => choose({ turnMode })}
        />
      </Section>
      <Section title={crop.title}>
        <CropChoices />
      </Section>
      {!scanFirst && scan}
      <Section title={display.direction}>
        <Choices
          label={display.direction}
          options={optionsOf(display.directions)}
          value={choices.direction}
          onChange={(direction) => choose({ direction })}
        />
      </Section>
    </Sheet>
  );
}

export function ThemeSheet(): ReactElement {
  return (
    <Sheet clear title={theme.title} onClose={useReading().close}>
      <ThemeChoices />
      <OriginalColours />
    </Sheet>
  );
}

export function CropSheet(): ReactElement {
  return (
    <Sheet clear title={crop.title} onClose={useReading().close}>
      <CropChoices />
    </Sheet>
  );
}
