import type { ReactElement } from 'react';
import { copyText } from '@/services/clipboard';
import { Button, radii, Panel, Text, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.sync.secret;

interface Props {
  secret: string;
  onLeave(): void;
  onClose(): void;
}

export function SecretPanel({ secret, onLeave, onClose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Panel title={words.title} onClose={onClose}>
      <Text tone="muted">{words.explanation}</Text>
      <Text variant="header" selectable style={styles.secret}>
        {secret}
      </Text>
      <Button kind="primary" icon="copy-outline" label={words.copy} onPress={() => void copyText(secret)} />
      <Button kind="danger" label={strings.sync.leave.action} onPress={onLeave} />
    </Panel>
  );
}

const useStyles = themedStyles((colours) => ({
  secret: {
    padding: 14,
    textAlign: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
