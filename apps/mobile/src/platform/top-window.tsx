import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onBack(): void;
  children: ReactNode;
}

/** A layer above every screen. iOS presents one modal at a time, so there it is a view on the window. */
export function TopWindow({ label, onBack, children }: Props): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
