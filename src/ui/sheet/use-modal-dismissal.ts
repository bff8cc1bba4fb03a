import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';

/**
 * iOS refuses to present a modal, a share sheet or a picker while it is dismissing another modal. So
 * there `dismissModal` hides the Modal, and `onHidden` waits for its `onDismiss`. Android has no such
 * event, and iOS sends none for a Modal that it never showed.
 */
export function useModalDismissal(isOpen: boolean, onHidden: () => void) {
  const isShown = useRef(false);
  const [isDismissing, setIsDismissing] = useState(false);

  const dismissModal = useCallback(() => {
    if (Platform.OS === 'ios' && isShown.current) {
      setIsDismissing(true);
    } else {
      onHidden();
    }
  }, [onHidden]);

  const modalProps = {
    visible: !isDismissing,
    onShow() {
      isShown.current = true;
    },
    onDismiss() {
      isShown.current = false;
      // A sheet that was opened again during the dismissal shows again.
      setIsDismissing(false);
      if (!isOpen) {
        onHidden();
      }
    },
  };
  return { modalProps, dismissModal };
}
