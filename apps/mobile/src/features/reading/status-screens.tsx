import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMetadata } from '@/data';
import { Button, EmptyState, Field, goBack, Screen, Text, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { EdgeSwipe } from './edge-swipe';

interface StatusScreenProps {
  bookId?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen over the viewer, for when there are no pages to show. */
export function StatusScreen({ bookId = '', actions, children }: StatusScreenProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <EdgeSwipe testID="status-edge-swipe">
        <Screen title={useMetadata(bookId)?.title ?? strings.common.appName} onBack={goBack} actions={actions}>
          {children}
        </Screen>
      </EdgeSwipe>
    </View>
  );
}

export function Opening({ bookId }: { bookId: string }): ReactElement {
  return (
    <StatusScreen bookId={bookId}>
      <View style={styles.centre}>
        <ActivityIndicator aria-hidden color={useColours().accent} />
        <Text role="status" tone="muted">
          {strings.reader.opening}
        </Text>
      </View>
    </StatusScreen>
  );
}

interface FailureProps {
  cause: string;
  onRetry(): void;
  showPlain?: (() => void) | null;
}

export function Failure({ cause, onRetry, showPlain }: FailureProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title={strings.reader.failed.title} text={cause}>
      <Button kind="primary" label={strings.common.retry} onPress={onRetry} />
      {showPlain && <Button kind="plain" label={strings.reader.plain.title} onPress={showPlain} />}
    </EmptyState>
  );
}

export function PasswordForm({ wrong, onSubmit }: { wrong: boolean; onSubmit(password: string): void }): ReactElement {
  const [typed, setTyped] = useState('');
  const { title, label, action } = strings.reader.password;
  const submit = (): void => (typed ? onSubmit(typed) : undefined);
  return (
    <EmptyState icon="lock-closed-outline" title={title}>
      <Field
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        label={label}
        value={typed}
        error={wrong ? strings.viewer.failures['password-wrong'] : null}
        containerStyle={styles.field}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={action} disabled={!typed} onPress={submit} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  field: { width: 260, marginBottom: 4 },
});
