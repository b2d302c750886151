import { screen } from '@testing-library/react-native';

import { MessageList } from '@/components/chat/MessageList';
import { StoredMessage } from '@/components/chat/StoredMessage';
import type { ChatRow } from '@/domain/chatRows';

import { DEFAULT_ANSWER_TEXT } from '../../dev/standInServer/handlers/messages';
import { LongChatApp, NEWEST_TEXT } from '../support/LongChatApp';
import { advanceTime, enterText, pressControl, sendChatText } from '../support/TestApp';

jest.mock('@/components/chat/StoredMessage', () => ({
  StoredMessage: jest.fn(jest.requireActual('@/components/chat/StoredMessage').StoredMessage),
}));

// Milo's chat is refetched too.
const EMPTY_CHAT_PAGE_COUNT = 1;

async function openChat() {
  const app = new LongChatApp(300);
  await app.launch();
  await screen.findByText(NEWEST_TEXT);
  await advanceTime(1000);
  return app;
}

async function countRefetchRequests(app: LongChatApp): Promise<number> {
  await advanceTime(1000);
  const earlierCount = app.pageRequestCount;
  await app.reportMessageChange();
  await advanceTime(1000);
  return app.pageRequestCount - earlierCount;
}

function getListedIds(): string[] {
  const rows: ChatRow[] = screen.UNSAFE_getByType(MessageList).props.rows;
  return rows.filter(({ type }) => type === 'message').map(({ key }) => key);
}

it('re-renders no message row while the owner types', async () => {
  await openChat();
  const renderCount = jest.mocked(StoredMessage).mock.calls.length;

  for (const text of ['S', 'She', 'She is limping']) await enterText('Message', text);

  expect(renderCount).toBeGreaterThan(0);
  expect(StoredMessage).toHaveBeenCalledTimes(renderCount);
});

it('refetches only the newest pages once the owner sends a message', async () => {
  const app = await openChat();
  await app.loadAllPages();

  await sendChatText('She is limping');

  await screen.findByText(DEFAULT_ANSWER_TEXT);
  expect(await countRefetchRequests(app)).toBe(2 + EMPTY_CHAT_PAGE_COUNT);
});

it('refetches only the newest pages of a chat that the owner has left', async () => {
  const app = await openChat();
  await app.loadAllPages();

  await pressControl('Luna, switch pet');
  await pressControl(/Milo/, 'radio');

  expect(await countRefetchRequests(app)).toBe(2 + EMPTY_CHAT_PAGE_COUNT);
});

describe('a chat that is paged back', () => {
  async function openPagedBackChat() {
    const app = await openChat();
    await app.loadAllPages();
    return app;
  }

  async function expectServerMessagesListed(app: LongChatApp): Promise<void> {
    await app.reportMessageChange();
    await advanceTime(1000);
    expect(getListedIds()).toEqual(app.server.state.messages.map(({ id }) => id));
  }

  it('refetches only its newest page', async () => {
    expect(await countRefetchRequests(await openPagedBackChat())).toBe(1 + EMPTY_CHAT_PAGE_COUNT);
  });

  it('adds a message from another device and keeps the older pages', async () => {
    const app = await openPagedBackChat();
    app.addServerMessage('From another device');
    await expectServerMessagesListed(app);
  });

  it('drops a recent message that was deleted on another device', async () => {
    const app = await openPagedBackChat();
    app.server.state.messages.splice(-3, 1);
    await expectServerMessagesListed(app);
  });

  it('leaves no gap after more than a page of new messages', async () => {
    const app = await openPagedBackChat();
    for (let index = 0; index < 40; index += 1) app.addServerMessage(`New message ${index}`);
    await app.reportMessageChange();
    await advanceTime(1000);
    await app.loadAllPages();
    await expectServerMessagesListed(app);
  });
});
