import { isSpreadShaped } from '@reader/pages';
import type { ReactElement } from 'react';
import { usePlugIns } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import { useScanFacts } from '@/services/pages/scan-facts';
import { ListRow, Section, SwitchRow } from '@/ui';
import * as strings from '@/ui/strings';
import { SplitEditor } from './split-editor';
import { splitSwitched } from './split-rules';
import { TiltEditor } from './tilt-editor';

const text = strings.reader.split;

/** The display panel's rows for scans. A typeset book gets only Split, and only if it has wide sheets. */
export function ScanSection(): ReactElement | null {
  const { book, file, pages, choices, choose, open } = useReading();
  const { scanRows } = usePlugIns();
  // DjVu is made from pixels, so there is nothing to wait for.
  const facts = useScanFacts(book.format === 'djvu' ? null : { bookId: book.id, file });
  const isScanned = book.format === 'djvu' || facts.value?.isScanned === true;
  const hasWideSheets = pages.sheets.some(isSpreadShaped);
  if (!isScanned && !hasWideSheets && !choices.splitSpreads) return null;
  const nothingToSplit = pages.count === pages.sheets.length && !hasWideSheets;
  return (
    <Section card title={isScanned ? strings.reader.display.scan : text.wideSheets}>
      <SwitchRow
        icon="book-outline"
        label={text.title}
        detail={nothingToSplit && choices.splitSpreads ? text.noSpreads : text.detail}
        value={choices.splitSpreads}
        onChange={(splitSpreads) => choose(splitSwitched(choices, splitSpreads))}
      />
      {choices.splitSpreads && <ListRow icon="cut-outline" label={text.adjust} onPress={() => open(<SplitEditor />)} />}
      {isScanned && (
        <>
          <SwitchRow
            icon="reorder-four-outline"
            label={text.straighten}
            detail={text.straightenDetail}
            value={choices.straighten}
            onChange={(straighten) => choose({ straighten })}
          />
          <ListRow icon="sync-outline" label={strings.reader.tilt.adjust} onPress={() => open(<TiltEditor />)} />
          {scanRows.map((Row, index) => (
            <Row key={index} />
          ))}
        </>
      )}
    </Section>
  );
}
