import type { ReactElement } from 'react';
import { copyText } from '@/platform/clipboard';
import { Button, radii, Sheet, Text, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.sync.secret;

interface Props {
  secret: string;
  onLeave(): void;
  onClose(): void;
}

export function SecretSheet({ secret, onLeave, onClose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={words.title} onClose={onClose}>
      <Text tone="muted">{words.explanation}</Text>
      <Text variant="header" selectable style={styles.secret}>
        {secret}
      </Text>
      <Button kind="primary" icon="copy-outline" label={words.copy} onPress={() => void copyText(secret)} />
      <Button kind="danger" label={strings.sync.leave.action} onPress={onLeave} />
    </Sheet>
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
