import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { invalidateHistory } from '@/query/history';
import { LiveCheckSession } from '@/query/LiveCheckSession';

import { useSendMessage } from './useSendMessage';
import { useWeightUnit } from './useWeightUnit';

/** Runs one Live Check while mounted. Unmounting disconnects, on which the server saves. */
export function useLiveCheck(petId: string) {
  const [session] = useState(() => new LiveCheckSession());
  const state = useStore(session.store);
  const queryClient = useQueryClient();
  const sendMessage = useSendMessage();
  const weightUnit = useWeightUnit();
  const isPickerOpen = useRef(false);

  const connect = useEffectEvent(() => session.connect(petId, weightUnit));
  useEffect(() => {
    connect();
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'background' && !isPickerOpen.current) session.end('background');
    });
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) session.closeAs('connectionLost');
    });
    return () => {
      appState.remove();
      unsubscribe();
      session.disconnect();
    };
  }, [session]);

  const handleEnd = useEffectEvent(() => {
    invalidateHistory(queryClient, petId);
    // The server may never have received these words, and they could report an emergency.
    if (state.isUnanswered && state.ownerText) {
      sendMessage(petId, { text: state.ownerText, tool: 'symptom' });
    }
  });
  useEffect(() => {
    if (state.phase === 'ended') handleEnd();
  }, [state.phase]);

  /** Android reports the app as backgrounded while a system picker is open. */
  async function runWithPickerOpen<Result>(pick: () => Promise<Result>): Promise<Result> {
    isPickerOpen.current = true;
    return pick().finally(() => (isPickerOpen.current = false));
  }

  return { ...state, session, runWithPickerOpen };
}

export type LiveCheck = ReturnType<typeof useLiveCheck>;
