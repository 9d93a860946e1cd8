import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  /** What a screen reader calls it. */
  label: string;
  transparent?: boolean;
  /** Called for Escape and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole screen, Android's bars included, for as long as it is rendered. */
export function Overlay({ label, onClose, ...rest }: OverlayProps): ReactNode {
  return (
    <Modal
      {...rest}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    />
  );
}
