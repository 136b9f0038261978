import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** By another layer, which screen readers should keep to. */
  covered: boolean;
  onBack(): void;
  children: ReactNode;
}

/** A layer above every screen. iOS presents one modal at a time, so there it is a view on the window. */
export function TopWindow({ label, covered, onBack, children }: Props): ReactElement {
  // A view on the window takes no focus, so a keyboard that is already up would stay and cover it.
  useLayoutEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
