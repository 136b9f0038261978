import { type Annotation, revised, tombstoneOf } from '@reader/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { onRecordsSaved, recordsAmong, saveRecords, useAppDispatch } from '@/data';
import { markingChosen } from '@/data/settings/marking';
import { deleteAnnotations, saveAnnotations } from '@/services/annotations';
import { Button, Field, Panel, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { highlightColours, penColours } from '@/ui/theme/mark-colours';
import { ColourDots } from './colour-dots';

const words = strings.annotations;

interface Props {
  opened: Annotation;
  isNew?: boolean;
  onClose(): void;
}

/** Saves every change at once, and shows whatever version is saved last, here or by a sync. */
export function AnnotationEditor({ opened, isNew, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [annotation, setAnnotation] = useState(opened);
  const { id, type, quote, text, color, strokes } = annotation;

  const follow = useEffectEvent((saved: Annotation[]) => {
    const latest = saved.find((each) => each.id === id);
    if (latest?.deleted) onClose();
    else if (latest) setAnnotation(latest);
  });
  useEffect(() => onRecordsSaved((saved) => follow(recordsAmong(saved, 'annotation'))), []);

  const change = (changes: Partial<Annotation>): void => saveAnnotations([revised(annotation, changes)]);

  function recolour(colour: string): void {
    change({ color: colour });
    if (type !== 'drawing') dispatch(markingChosen({ noteColour: colour }));
  }

  function close(): void {
    // A new note that was left blank was not wanted.
    if (isNew && type === 'note' && !text?.trim()) saveRecords([tombstoneOf('annotation', annotation)]);
    onClose();
  }

  return (
    <Panel title={words.types[type]} onClose={close}>
      {quote ? (
        <ScrollView nestedScrollEnabled tabIndex={0} style={[styles.quote, { borderColor: color }]}>
          <Text variant="quote" selectable>
            {quote}
          </Text>
        </ScrollView>
      ) : null}
      <Field
        label={words.text}
        placeholder={words.textHint}
        multiline
        autoFocus={isNew && type === 'note'}
        value={text ?? ''}
        onChangeText={(typed) => change({ text: typed || null })}
        style={styles.text}
      />
      <View style={styles.row}>
        <ColourDots
          colours={strokes[0]?.tool === 'pen' ? penColours : highlightColours}
          value={color}
          onChange={recolour}
        />
        <Button
          kind="danger"
          icon="trash-outline"
          label={strings.common.delete}
          onPress={() => void deleteAnnotations([id])}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  quote: { maxHeight: 170, paddingLeft: 12, borderLeftWidth: 4 },
  text: { maxHeight: 220 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
