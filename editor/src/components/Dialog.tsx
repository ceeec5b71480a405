import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState } from 'react';

/** A modal that is open while it is mounted. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  // Mantine returns focus only when `opened` turns false.
  const [trigger] = useState(
    () => document.activeElement as HTMLElement | null,
  );
  useEffect(() => () => trigger?.focus({ preventScroll: true }), [trigger]);
  return <Modal opened {...props} />;
}
