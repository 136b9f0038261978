import { isSpreadShaped } from '@reader/pages';
import type { ReactElement } from 'react';
import { usePlugIns } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import { ListRow, Section, SwitchRow } from '@/ui';
import * as strings from '@/ui/strings';
import { SplitEditor } from './split-editor';

const text = strings.reader.split;

/** The display panel's rows for DjVu. */
export function ScanSection(): ReactElement {
  const { pages, choices, choose, open } = useReading();
  const { scanRows } = usePlugIns();
  const nothingToSplit = pages.count === pages.sheets.length && !pages.sheets.some(isSpreadShaped);
  return (
    <Section card title={strings.reader.display.scan}>
      <SwitchRow
        icon="book-outline"
        label={text.title}
        detail={nothingToSplit && choices.splitSpreads ? text.noSpreads : text.detail}
        value={choices.splitSpreads}
        onChange={(splitSpreads) => choose({ splitSpreads, splitOffered: true })}
      />
      {choices.splitSpreads && (
        <>
          <SwitchRow
            icon="reorder-four-outline"
            label={text.straighten}
            value={choices.straighten}
            onChange={(straighten) => choose({ straighten })}
          />
          <ListRow icon="cut-outline" label={text.adjust} onPress={() => open(<SplitEditor />)} />
        </>
      )}
      {scanRows.map((Row, index) => (
        <Row key={index} />
      ))}
    </Section>
  );
}
