import { act, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { MessageList } from '@/components/chat/MessageList';

import { advanceTime, TestApp } from './TestApp';
import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { StandInSocket } from '../../dev/standInServer/StandInSocket';

export const NEWEST_TEXT = 'Message 0';

/** The app with `messageCount` messages in Luna's chat, and none in Milo's. */
export class LongChatApp extends TestApp {
  private readonly petId: string;

  constructor(messageCount: number) {
    super();
    this.signIn({ plan: 'family' });
    const { id: petId } = this.addPet();
    this.petId = petId;
    this.addPet({ name: 'Milo', species: 'cat' });
    for (let index = messageCount - 1; index >= 0; index -= 1) {
      const role = index % 2 === 0 ? 'assistant' : 'user';
      const createdAt = subHours(new Date(), index).toISOString();
      this.server.state.messages.push(
        buildMessage({ petId, role, createdAt, text: `Message ${index}` }),
      );
    }
  }

  get pageRequestCount(): number {
    return this.server.getRequests('GET /pets/:petId/messages').length;
  }

  /** Pages back to the first message, as scrolling up does. */
  async loadAllPages(): Promise<void> {
    let earlierCount;
    do {
      earlierCount = this.pageRequestCount;
      await act(async () => screen.UNSAFE_getByType(MessageList).props.onStartReached());
      await advanceTime(10);
    } while (this.pageRequestCount > earlierCount);
  }

  /** Stores a message on the server only, as another device would. */
  addServerMessage(text: string): void {
    this.server.state.messages.push(buildMessage({ petId: this.petId, text }));
  }

  async reportMessageChange(): Promise<void> {
    const event = { type: 'change', resources: ['messages'] };
    await act(async () => StandInSocket.findOpen('/events')?.receive(event));
  }
}
