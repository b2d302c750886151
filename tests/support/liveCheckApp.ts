import { act } from '@testing-library/react-native';

import type {
  AnswerContent,
  LiveCheckCommand,
  LiveCheckEvent,
  ReplyEvent,
} from '@/network/generated';

import { advanceTime, TestApp } from './TestApp';
import { FakeSpeech } from '../../dev/FakeSpeech';
import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { StandInSocket } from '../../dev/standInServer/StandInSocket';

/** Long enough for the stand-in voice to finish and the microphone to open. */
export async function waitForMicrophone(): Promise<void> {
  await advanceTime(1000);
  await advanceTime(300);
}

/** The app with Luna on the Solo plan. The test plays the server's side of the socket. */
export class LiveCheckApp extends TestApp {
  readonly speech: FakeSpeech;

  constructor(speech = new FakeSpeech()) {
    super({ speechRecognizer: speech, speechSynthesizer: speech });
    this.speech = speech;
    this.signIn({ plan: 'solo' });
    this.addPet();
  }

  get socket(): StandInSocket {
    const socket = StandInSocket.instances.findLast(({ url }) => url.includes('/live-check'));
    if (!socket) throw new Error('The app has opened no Live Check socket');
    return socket;
  }

  async openCheck(): Promise<void> {
    await this.launch('/live-check');
    await advanceTime(100);
    await advanceTime(100);
  }

  async startCheck(): Promise<void> {
    await this.openCheck();
    await this.receiveReply();
  }

  getCommands(type: LiveCheckCommand['type']): LiveCheckCommand[] {
    return (this.socket.sentMessages as LiveCheckCommand[]).filter((item) => item.type === type);
  }

  async receiveEvent(event: LiveCheckEvent): Promise<void> {
    await act(async () => this.socket.receive(event));
  }

  receiveReply(fields: Partial<ReplyEvent> = {}, answer: Partial<AnswerContent> = {}) {
    const { caption = 'What’s going on with Luna?' } = fields;
    return this.receiveEvent({
      type: 'reply',
      caption,
      speech: caption,
      aim: null,
      allowsTorch: true,
      answer: buildMessage({ petId: '', ...answer }),
      ...fields,
    });
  }

  async speakText(text: string, isFinal = true): Promise<void> {
    await waitForMicrophone();
    await act(async () => this.speech.hearText(text, isFinal));
    await advanceTime(0);
  }
}
