import { createStore } from 'zustand/vanilla';

import type { WeightUnit } from '@/domain/weight';
import { ApiError } from '@/network/ApiError';
import type {
  ErrorEvent,
  LiveCheckCommand,
  LiveCheckEvent,
  PhotoProblem,
  ReplyEvent,
} from '@/network/generated';
import type { SocketConnection } from '@/network/socket';
import { connectLiveCheck } from '@/services/liveCheckService';

// A broken connection can look open for minutes, so a missing response counts as a disconnect.
const RESPONSE_TIMEOUT_MS = 15_000;
// The server waits up to 30 s for a language model.
const REPLY_TIMEOUT_MS = 35_000;

export type EndReason =
  'finished' | 'background' | 'connectionLost' | 'timeLimit' | 'refused' | 'saveFailed';

export interface LiveCheckState {
  phase: 'connecting' | 'live' | 'saving' | 'ended';
  endReason: EndReason | null;
  reply: ReplyEvent | null;
  ownerText: string | null;
  /** True from sending `ownerText` until its reply arrives, also after an error. */
  isUnanswered: boolean;
  problem: PhotoProblem | null;
  error: ApiError | null;
  /** Null until the server has confirmed the end. */
  hasSummary: boolean | null;
}

/** One Live Check's connection. It does not reconnect, because the server saves on a disconnect. */
export class LiveCheckSession {
  readonly store = createStore<LiveCheckState>(() => ({
    phase: 'connecting',
    endReason: null,
    reply: null,
    ownerText: null,
    isUnanswered: false,
    problem: null,
    error: null,
    hasSummary: null,
  }));
  private connection: SocketConnection<LiveCheckCommand> | null = null;
  private readonly timeouts = new Map<LiveCheckEvent['type'], ReturnType<typeof setTimeout>>();

  /** False while a frame awaits its hint, so that frames never queue on a slow connection. */
  get isReadyForFrame(): boolean {
    return this.store.getState().phase === 'live' && !this.timeouts.has('hint');
  }

  connect(petId: string, weightUnit: WeightUnit): void {
    this.connection = connectLiveCheck(
      petId,
      weightUnit,
      (event) => this.handleEvent(event),
      () => this.closeAs('connectionLost'),
    );
    this.expectEvent('reply', RESPONSE_TIMEOUT_MS);
  }

  sendUtterance(text: string): void {
    if (this.store.getState().phase !== 'live') return;
    this.store.setState({ ownerText: text, isUnanswered: true, error: null });
    this.connection?.send({ type: 'utterance', text });
    this.expectEvent('reply', REPLY_TIMEOUT_MS);
  }

  sendFrame(jpeg: string, isChosen = false): void {
    if (this.store.getState().phase !== 'live') return;
    this.connection?.send({ type: 'frame', jpeg, isChosen });
    this.expectEvent('hint', RESPONSE_TIMEOUT_MS);
  }

  /** Asks the server to save the summary. */
  end(endReason: 'finished' | 'background'): void {
    const { phase } = this.store.getState();
    if (phase === 'connecting') this.closeAs(endReason);
    if (phase !== 'live') return;
    this.store.setState({ phase: 'saving', endReason, error: null });
    this.connection?.send({ type: 'end' });
    this.expectEvent('ended', RESPONSE_TIMEOUT_MS);
  }

  closeAs(endReason: EndReason): void {
    if (this.store.getState().phase === 'ended') return;
    this.disconnect();
    this.store.setState({ phase: 'ended', endReason });
  }

  disconnect(): void {
    this.clearTimeouts();
    this.connection?.close();
  }

  private handleEvent(event: LiveCheckEvent): void {
    const { phase, endReason } = this.store.getState();
    this.clearTimeout(event.type);
    switch (event.type) {
      case 'reply':
        if (phase === 'connecting') this.store.setState({ phase: 'live' });
        return this.store.setState({ reply: event, isUnanswered: false, error: null });
      case 'hint':
        return this.store.setState({ problem: event.problem });
      case 'error':
        return this.handleError(event);
      case 'ended':
        this.store.setState({ hasSummary: event.hasSummary, isUnanswered: false });
        return this.closeAs(endReason ?? 'timeLimit');
    }
  }

  private handleError({ code, message }: ErrorEvent): void {
    const { phase } = this.store.getState();
    this.clearTimeouts();
    this.store.setState({ error: new ApiError(code, null, message) });
    if (phase === 'connecting') this.closeAs('refused');
    if (phase === 'saving') this.closeAs('saveFailed');
  }

  private expectEvent(type: LiveCheckEvent['type'], timeoutMs: number): void {
    this.clearTimeout(type);
    this.timeouts.set(
      type,
      setTimeout(() => this.closeAs('connectionLost'), timeoutMs),
    );
  }

  private clearTimeout(type: LiveCheckEvent['type']): void {
    clearTimeout(this.timeouts.get(type));
    this.timeouts.delete(type);
  }

  private clearTimeouts(): void {
    this.timeouts.forEach((timeout) => clearTimeout(timeout));
    this.timeouts.clear();
  }
}
