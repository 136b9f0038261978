import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Field } from './field';
import { observable, useObservable } from './observable';
import { Overlay } from './overlay';
import * as strings from './strings';
import { Text } from './text';
import { radii, themedStyles } from './theme';

interface Answer<Value> {
  value: Value;
  label: string;
  kind?: 'primary' | 'secondary' | 'danger';
}

interface Wording {
  title: string;
  text?: string;
}

interface Input {
  label: string;
  initial?: string;
  secret?: boolean;
  numeric?: boolean;
  /** Shown from the start, as after a wrong password. */
  error?: string;
  /** Gives the reason why a text is refused, or null. */
  check?(text: string): string | null;
}

interface Question extends Wording {
  id: number;
  input?: Input;
  buttons: (Omit<Answer<unknown>, 'value'> & { answer(typed: string): void })[];
  dismiss(): void;
}

const queue = observable<Question[]>([]);
let lastId = 0;

const enqueue = (question: Omit<Question, 'id'>): void => queue.set([...queue.get(), { ...question, id: ++lastId }]);

/** Gives the chosen answer's value, or null when the dialog is dismissed. */
export const ask = <const Value,>({
  answers,
  ...wording
}: Wording & { answers: Answer<Value>[] }): Promise<Value | null> =>
  new Promise((resolve) => {
    const buttons = answers.map(({ value, ...button }) => ({ ...button, answer: () => resolve(value) }));
    enqueue({ ...wording, buttons, dismiss: () => resolve(null) });
  });

/** Asks before something that can't be undone. */
export async function confirmLoss({ action, ...wording }: Wording & { action: string }): Promise<boolean> {
  const answers: Answer<boolean>[] = [
    { value: false, label: strings.common.cancel },
    { value: true, label: action, kind: 'danger' },
  ];
  return (await ask({ ...wording, answers })) === true;
}

/** Gives the text typed, or null when the reader cancels. */
export const askText = ({ action, ...question }: Wording & { action: string; input: Input }): Promise<string | null> =>
  new Promise((resolve) => {
    enqueue({
      ...question,
      buttons: [{ label: action, kind: 'primary', answer: resolve }],
      dismiss: () => resolve(null),
    });
  });

export function DialogHost(): ReactElement | null {
  const [question] = useObservable(queue);
  return question ? <Dialog key={question.id} {...question} /> : null;
}

function Dialog({ id, title, text, input, buttons, dismiss }: Question): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState(input?.initial ?? '');
  const [error, setError] = useState(input?.error ?? null);

  function finish(settle: (typed: string) => void): void {
    queue.set(queue.get().filter((question) => question.id !== id));
    settle(typed);
  }

  function submit(button: Question['buttons'][number] | undefined): void {
    const refusal = input?.check?.(typed);
    if (refusal) setError(refusal);
    else if (button) finish(button.answer);
  }

  return (
    <Overlay label={title} onClose={() => finish(dismiss)} style={styles.window}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text role="heading" variant="panelTitle" numberOfLines={4}>
            {title}
          </Text>
          {text ? <Text tone="muted">{text}</Text> : null}
          {input && (
            <Field
              autoFocus
              selectTextOnFocus
              label={input.label}
              value={typed}
              error={error}
              secureTextEntry={input.secret}
              autoCapitalize={input.secret ? 'none' : 'sentences'}
              inputMode={input.numeric ? 'numeric' : 'text'}
              onChangeText={setTyped}
              onSubmitEditing={() => submit(buttons[0])}
            />
          )}
        </ScrollView>
        <View style={styles.buttons}>
          {input && <Button label={strings.common.cancel} style={styles.button} onPress={() => finish(dismiss)} />}
          {buttons.map((button) => (
            <Button
              key={button.label}
              label={button.label}
              kind={button.kind}
              style={styles.button}
              onPress={() => submit(button)}
            />
          ))}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: 24 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.panel,
    backgroundColor: colours.background,
  },
  content: { padding: 20, paddingBottom: 4, gap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 20, paddingTop: 12 },
  button: { flexGrow: 1, minWidth: 120, borderRadius: radii.button },
}));
