import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AxiosError, type AxiosAdapter } from 'axios';

import { apiClient } from '@/network/apiClient';
import { startSession } from '@/stores/sessionStore';

import { signInUser } from '../../dev/standInServer/handlers/accounts';
import { DEFAULT_ANSWER_TEXT } from '../../dev/standInServer/handlers/messages';
import { advanceTime, pressControl, sendChatText, TestApp } from '../support/TestApp';
import { buildFile, createTestFilePicker, testFileStorage } from '../support/testFiles';

const SEND_ROUTE = 'POST /pets/:petId/messages';
const UPLOAD_ROUTE = 'POST /media';

async function launchChat(files = [buildFile()]) {
  const fileStorage = {
    ...testFileStorage,
    getSizeBytes: jest.fn(testFileStorage.getSizeBytes),
    deleteKeptFile: jest.fn(testFileStorage.deleteKeptFile),
    keepFile: jest.fn<ReturnType<typeof testFileStorage.keepFile>, [(typeof files)[number]]>(
      async (file) => ({ ...file, uri: `file:///documents/${file.name}` }),
    ),
  };
  const app = new TestApp({ fileStorage, filePicker: createTestFilePicker(files) });
  app.signIn();
  app.addPet();
  await app.launch();
  await screen.findByText('How is Luna today?');
  return { app, fileStorage };
}

async function sendWithFiles(text: string) {
  await pressControl('Attach a document');
  await screen.findAllByRole('button', { name: /^Remove/ });
  await sendChatText(text);
}

/** The server handles each POST to `pathSuffix`, and `respond` replaces its response. */
function replaceResponses(app: TestApp, pathSuffix: string, respond: AxiosAdapter) {
  apiClient.defaults.adapter = async (config) => {
    const response = await app.server.adapter(config);
    return config.method === 'post' && config.url?.endsWith(pathSuffix)
      ? respond(config)
      : response;
  };
  return () => (apiClient.defaults.adapter = app.server.adapter);
}

const neverRespond: AxiosAdapter = () => new Promise(() => undefined);

const listOwnerTexts = (app: TestApp) =>
  app.server.state.messages.filter(({ role }) => role === 'user').map(({ text }) => text);

async function expireTokenAndSignIn(app: TestApp, email: string) {
  app.server.state.userIdsByToken = {};
  await app.setOnline(true);
  await screen.findByText(/You’ve been signed out/);
  await act(async () => startSession(signInUser(app.server.state, { email })));
  await advanceTime(1000);
}

describe('offline', () => {
  it('says that a pending message is unread and offers an emergency vet', async () => {
    const { app } = await launchChat();
    await app.setOnline(false);

    await sendChatText('She collapsed');

    expect(await screen.findByText(/This hasn’t been read yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
  });

  it('sends messages in order after a restart', async () => {
    const { app } = await launchChat();
    await app.setOnline(false);
    await sendChatText('First');
    await sendChatText('Second');
    await app.restart();
    await screen.findByText('Second');

    await app.setOnline(true);
    await advanceTime(1000);

    expect(listOwnerTexts(app)).toEqual(['First', 'Second']);
  });

  it('retries automatically when the server is unreachable on a connected phone', async () => {
    const { app } = await launchChat();
    app.server.isReachable = false;
    await sendChatText('She is limping');
    await screen.findByText(/It will send as soon as it can/);

    app.server.isReachable = true;

    expect(await screen.findByText(DEFAULT_ANSWER_TEXT)).toBeOnTheScreen();
  });
});

describe('exactly once', () => {
  it('repeats the same id after a kill in mid-request', async () => {
    const { app } = await launchChat();
    const restoreResponses = replaceResponses(app, '/messages', neverRespond);
    await sendChatText('She is limping');
    await advanceTime(100);
    restoreResponses();

    await app.restart();
    await advanceTime(1000);

    const [firstAttempt, secondAttempt] = app.server.getRequests(SEND_ROUTE);
    expect(secondAttempt?.body).toEqual(firstAttempt?.body);
    expect(screen.getAllByText(DEFAULT_ANSWER_TEXT)).toHaveLength(1);
  });

  it('does not send an answered message after a restart', async () => {
    const { app } = await launchChat();
    await sendChatText('She is limping');
    await screen.findByText(DEFAULT_ANSWER_TEXT);

    await app.restart();
    await advanceTime(1000);

    expect(app.server.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  it('drops a timed-out message once its answer has loaded', async () => {
    const { app } = await launchChat();
    replaceResponses(app, '/messages', (config) =>
      Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config)),
    );
    await sendChatText('She is limping');
    await screen.findByRole('button', { name: 'Try again' });

    await app.restart('/settings');
    await advanceTime(1000);
    await pressControl('Sign out');

    expect(screen.queryByText(/hasn’t been sent yet/)).toBeNull();
  });
});

describe('attachments', () => {
  it('uploads the durable copy after a restart', async () => {
    const { app } = await launchChat();
    await app.setOnline(false);
    await sendWithFiles('Look at this');
    await app.restart();

    await app.setOnline(true);
    await screen.findByText(DEFAULT_ANSWER_TEXT);

    expect(app.server.getRequests(UPLOAD_ROUTE)).toMatchObject([
      { body: { uri: 'file:///documents/photo.jpg' } },
    ]);
  });

  it('does not upload a file twice when its message is sent again', async () => {
    const { app } = await launchChat([buildFile({ name: 'a.jpg' }), buildFile({ name: 'b.jpg' })]);
    const restoreResponses = replaceResponses(app, '/messages', neverRespond);
    await sendWithFiles('Look at these');
    await advanceTime(100);
    restoreResponses();

    await app.restart();
    await advanceTime(1000);

    const attachmentIds = app.server.state.media.map(({ id }) => id);
    expect(attachmentIds).toHaveLength(2);
    expect(app.server.getRequests(SEND_ROUTE)[1]?.body).toMatchObject({ attachmentIds });
  });

  it('shows progress during an upload', async () => {
    const { app } = await launchChat();
    replaceResponses(app, '/media', neverRespond);

    await sendWithFiles('Look at this');

    expect(await screen.findByRole('progressbar', { name: 'Uploading' })).toBeOnTheScreen();
  });

  it('deletes the copy once the message is answered', async () => {
    const { fileStorage } = await launchChat();

    await sendWithFiles('Look at this');
    await screen.findByText(DEFAULT_ANSWER_TEXT);

    expect(fileStorage.deleteKeptFile).toHaveBeenCalledTimes(1);
  });

  it('can send only the text when the file is missing', async () => {
    const { app, fileStorage } = await launchChat();
    fileStorage.getSizeBytes.mockResolvedValue(0);
    await sendWithFiles('Look at this');

    await pressControl('Send text only');

    await screen.findByText(DEFAULT_ANSWER_TEXT);
    expect(listOwnerTexts(app)).toEqual(['Look at this']);
  });
});

describe('a refused message', () => {
  async function launchWithRefusedMessage() {
    const { app } = await launchChat();
    app.server.failRoute(SEND_ROUTE, 422, 'invalid_request');
    await sendChatText('Refused');
    await screen.findByRole('button', { name: 'Discard' });
    app.server.restoreRoute(SEND_ROUTE);
    await advanceTime(1000);
    return app;
  }

  it('does not keep a later question from being answered', async () => {
    const app = await launchWithRefusedMessage();
    const followUp = { kind: 'choice' as const, options: [{ label: 'Twice' }] };
    app.server.state.scriptedAnswers.push({ text: 'How often?', followUp });

    await sendChatText('She vomited');

    expect(await screen.findByRole('button', { name: 'Twice' })).toBeOnTheScreen();
  });

  it('waits for the owner after a restart', async () => {
    const app = await launchWithRefusedMessage();
    await app.restart();
    await advanceTime(1000);
    expect(listOwnerTexts(app)).toEqual([]);

    await pressControl('Try again');

    expect(await screen.findByText(DEFAULT_ANSWER_TEXT)).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await launchWithRefusedMessage();

    await pressControl('Discard');
    await pressControl('Discard message');

    expect(screen.queryByText('Refused')).toBeNull();
  });
});

describe('sessions', () => {
  async function launchWithPendingMessage() {
    const context = await launchChat();
    await context.app.setOnline(false);
    await sendWithFiles('She is limping');
    await screen.findByText('Pending');
    return context;
  }

  it('sends the outbox when the same account signs in after an expiry', async () => {
    const { app } = await launchWithPendingMessage();

    await expireTokenAndSignIn(app, 'sam@example.com');

    expect(listOwnerTexts(app)).toEqual(['She is limping']);
  });

  it('deletes the outbox when another account signs in', async () => {
    const { app, fileStorage } = await launchWithPendingMessage();

    await expireTokenAndSignIn(app, 'alex@example.com');

    expect(app.server.getRequests(SEND_ROUTE)).toEqual([]);
    expect(fileStorage.deleteKeptFile).toHaveBeenCalledTimes(1);
  });

  it('warns about unsent messages before signing out', async () => {
    await launchWithPendingMessage();

    await pressControl('Settings', 'tab');
    await pressControl('Sign out');

    expect(screen.getByText(/1 message hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it('leaves no message or file on the phone after signing out', async () => {
    const { fileStorage } = await launchWithPendingMessage();

    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await advanceTime(1000);

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^account:/));
    expect(fileStorage.deleteKeptFile).toHaveBeenCalledTimes(1);
  });
});
