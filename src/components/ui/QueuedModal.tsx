import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';
import { create } from 'zustand';

const ANIMATED_DISMISSAL_MS = 400;
const INSTANT_DISMISSAL_MS = 80;

/** The mounted modals in order of arrival, and what runs once there is none. */
const useModalQueue = create<{ ids: string[]; nextAction?: () => void }>(() => ({ ids: [] }));

function enqueueModal(id: string): () => void {
  useModalQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => {
    useModalQueue.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
    const { ids, nextAction } = useModalQueue.getState();
    if (ids.length > 0 || !nextAction) return;
    useModalQueue.setState({ nextAction: undefined });
    setTimeout(nextAction, INSTANT_DISMISSAL_MS);
  };
}

/** Runs `nextAction` once the open modals are gone. A second call replaces the first. */
export function runAfterModals(nextAction: () => void): void {
  useModalQueue.setState({ nextAction });
}

/** An edge-to-edge modal that waits for earlier ones, because iOS presents only one at a time. */
export function QueuedModal(props: ModalProps) {
  const id = useId();
  const queueIndex = useModalQueue(({ ids }) => ids.indexOf(id));
  const [isWaiting, setIsWaiting] = useState(() => useModalQueue.getState().ids.length > 0);
  if (queueIndex > 0 && !isWaiting) setIsWaiting(true);

  useLayoutEffect(() => enqueueModal(id), [id]);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (queueIndex !== 0 || !isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), ANIMATED_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [queueIndex, isWaiting]);

  if (queueIndex !== 0 || isWaiting) return null;
  return <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
