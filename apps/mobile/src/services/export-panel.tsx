import { type ExportContent, messageOf, toHtml, toRtf } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { shareAsPdf } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { type IconName, ListRow, Panel, toast, useColours } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.annotations.exports;

type Format = keyof typeof words.formats;

const FORMATS: [Format, IconName][] = [
  ['html', 'code-slash-outline'],
  ['pdf', 'print-outline'],
  ['rtf', 'document-text-outline'],
];

interface Props {
  load(): ExportContent | Promise<ExportContent>;
  onClose(): void;
}

export function ExportPanel({ load, onClose }: Props): ReactElement {
  const { accent } = useColours();
  const [busyWith, setBusyWith] = useState<Format | null>(null);

  async function exportAs(format: Format): Promise<void> {
    setBusyWith(format);
    try {
      const content = await load();
      const [name, text] = [`${content.title}.${format}`, format === 'rtf' ? toRtf(content) : toHtml(content)];
      // On iOS this panel would cover the system's.
      onClose();
      if (format === 'pdf') await shareAsPdf(name, text);
      else await shareFile({ name, mimeType: format === 'rtf' ? 'application/rtf' : 'text/html', content: { text } });
    } catch (error) {
      setBusyWith(null);
      toast(words.failed(messageOf(error)), { tone: 'error' });
    }
  }

  return (
    <Panel title={words.title} onClose={onClose}>
      <View>
        {FORMATS.map(([format, icon]) => (
          <ListRow
            key={format}
            icon={icon}
            label={words.formats[format]}
            detail={words.details[format]}
            disabled={busyWith !== null}
            trailing={busyWith === format && <ActivityIndicator color={accent} aria-hidden />}
            onPress={() => void exportAs(format)}
          />
        ))}
      </View>
    </Panel>
  );
}
