import type { ReactElement } from 'react';
import { useReading } from '@/reader/reading';
import { Choices, optionsOf, Section, Panel } from '@/ui';
import * as strings from '@/ui/strings';
import { ReflowSection } from '../reflow/reflow-settings';
import { CropChoices } from './crop-choices';
import { FacingPages } from './facing-pages';
import { ScanSection } from './scan-section';
import { mostlySpreads } from './split-rules';
import { Dimmer, RotationLock } from './screen-settings';
import { OriginalColours, ThemeChoices } from './theme-choices';

const { display, theme, crop, printWeight } = strings.reader;
const WEIGHTS = printWeight.steps.map((label, step) => ({ label, value: step - 1 }));

export function DisplayPanel(): ReactElement {
  const { pages, choices, choose, close } = useReading();
  const scan = <ScanSection />;
  // In a book of spreads, splitting is what the reader has come for.
  const scanFirst = mostlySpreads(pages.sheets);
  return (
    <Panel clear title={display.title} onClose={close}>
      {scanFirst && scan}
      <ReflowSection />
      <Section title={theme.title}>
        <ThemeChoices />
      </Section>
      <Section title={printWeight.title}>
        <Choices
          label={printWeight.title}
          options={WEIGHTS}
          value={choices.printWeight}
          onChange={(weight) => choose({ printWeight: weight })}
        />
      </Section>
      <Section title={display.turnMode}>
        <Choices
          label={display.turnMode}
          options={optionsOf(display.turnModes)}
          value={choices.turnMode}
          onChange={(turnMode) => choose({ turnMode })}
        />
        <FacingPages />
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
      <Section title={strings.reader.screen.title}>
        <Dimmer />
        <RotationLock />
      </Section>
    </Panel>
  );
}

export function ThemePanel(): ReactElement {
  return (
    <Panel clear title={theme.title} onClose={useReading().close}>
      <ThemeChoices />
      <Dimmer isFlush />
      <OriginalColours />
    </Panel>
  );
}

export function CropPanel(): ReactElement {
  return (
    <Panel clear title={crop.title} onClose={useReading().close}>
      <CropChoices />
    </Panel>
  );
}
