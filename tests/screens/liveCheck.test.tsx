import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { LiveCheckApp, waitForMicrophone } from '../support/liveCheckApp';
import { advanceTime, pressControl, sendChatText, TestApp } from '../support/TestApp';

const mockRequestCamera = jest.fn();
const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    takePictureAsync = mockTakePicture;
    componentDidMount() {
      this.props.onCameraReady();
    }
    render() {
      return <View aria-label={this.props.enableTorch ? 'Lit camera' : 'Camera'} />;
    }
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: () => mockRequestCamera() } };
});

let app: LiveCheckApp;

beforeEach(() => {
  mockRequestCamera.mockResolvedValue({ granted: true });
  mockTakePicture.mockReset().mockResolvedValue({ uri: 'file:///frame.jpg' });
  app = new LiveCheckApp();
});

async function moveAppToBackground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener('background')));
}

describe('entry', () => {
  it('opens the paywall on the free plan', async () => {
    const freeApp = new TestApp();
    freeApp.signIn();
    freeApp.addPet();
    await freeApp.launch();

    await pressControl('Tools');
    await pressControl(/Live Check/);
    await advanceTime(500);

    expect(screen).toHavePathname('/paywall');
  });

  it('is disabled offline', async () => {
    await app.launch();
    await screen.findByText('How is Luna today?');
    await app.setOnline(false);

    await pressControl('Tools');

    expect(screen.getByRole('button', { name: /Needs a connection/ })).toBeDisabled();
  });

  it('says why the server refused to start', async () => {
    await app.openCheck();

    await app.receiveEvent({ type: 'error', code: 'pet_archived', message: '' });

    expect(screen.getByText('Live Check couldn’t start')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  beforeEach(() => app.startCheck());

  it('speaks a reply without transcribing it', async () => {
    await waitForMicrophone();
    await app.receiveReply({ caption: 'Is she having trouble breathing?' });
    await advanceTime(5000);

    expect(app.speech.spokenTexts.at(-1)).toBe('Is she having trouble breathing?');
    expect(app.getCommands('utterance')).toEqual([]);
  });

  it('captions the words that are still being spoken', async () => {
    await app.speakText('her ear', false);

    expect(screen.getByText('You: her ear')).toBeOnTheScreen();
  });

  it('sends an utterance after a pause', async () => {
    await app.speakText('her ear smells', false);
    await advanceTime(1500);

    expect(app.getCommands('utterance')).toEqual([{ type: 'utterance', text: 'her ear smells' }]);
  });

  it('sends the words heard so far when the microphone is turned off', async () => {
    await app.speakText('her ear smells', false);

    await pressControl('Turn microphone off');

    expect(app.getCommands('utterance')).toHaveLength(1);
    expect(app.speech.isListening).toBe(false);
  });

  it('listens as soon as the owner interrupts', async () => {
    await pressControl('Interrupt and speak');
    await advanceTime(300);

    expect(app.speech.isListening).toBe(true);
  });

  it('does not speak a reply that arrived while muted', async () => {
    await pressControl('Mute voice');
    await app.receiveReply({ caption: 'How sore is it?' });
    await pressControl('Unmute voice');

    expect(app.speech.spokenTexts).not.toContain('How sore is it?');
  });

  it('falls back to typing when recognition fails', async () => {
    await waitForMicrophone();

    await act(async () => app.speech.endRecognition(true));

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  beforeEach(() => app.startCheck());

  it('captures one silent frame until its hint arrives', async () => {
    await advanceTime(5000);

    expect(mockTakePicture.mock.calls).toEqual([[{ shutterSound: false }]]);
  });

  it('sends the next frame after the hint', async () => {
    await advanceTime(1000);
    await app.receiveEvent({ type: 'hint', problem: null });
    await advanceTime(1000);

    expect(app.getCommands('frame')).toHaveLength(2);
  });

  it('shows a picture problem in place of the aim', async () => {
    await app.receiveReply({ aim: 'Move closer to the left ear' });

    await app.receiveEvent({ type: 'hint', problem: 'dark' });

    expect(screen.getByText(/Too dark/)).toBeOnTheScreen();
    expect(screen.queryByText('Move closer to the left ear')).toBeNull();
  });

  it('turns the torch off for a target that it would dazzle', async () => {
    await pressControl('Turn flashlight on');
    expect(screen.getByLabelText('Lit camera')).toBeOnTheScreen();

    await app.receiveReply({ allowsTorch: false });

    expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
  });

  it('offers a photo when captures keep failing', async () => {
    mockTakePicture.mockRejectedValue(new Error('camera in use'));

    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });
});

describe('conversation', () => {
  beforeEach(() => app.startCheck());

  it('sends a tapped option', async () => {
    await app.receiveReply({}, { followUp: { kind: 'choice', options: [{ label: 'Limping' }] } });

    await pressControl('Limping');

    expect(app.getCommands('utterance')).toEqual([{ type: 'utterance', text: 'Limping' }]);
  });

  const eightOptions = [...'ABCDEFGH'].map((letter) => ({ label: `Option ${letter}` }));

  it('shows the rest of a long choice on request', async () => {
    await app.receiveReply({}, { followUp: { kind: 'choice', options: eightOptions } });
    expect(screen.queryByText('Option H')).toBeNull();

    await pressControl('More…');

    expect(screen.getByText('Option H')).toBeOnTheScreen();
  });

  it('shows every red flag of a long checklist at once', async () => {
    await app.receiveReply({}, { followUp: { kind: 'checklist', options: eightOptions } });

    expect(screen.getAllByText(/^Option/)).toHaveLength(8);
  });

  it('retries an utterance that the assistant could not answer', async () => {
    await app.speakText('her ear smells');
    await app.receiveEvent({ type: 'error', code: 'assistant_unavailable', message: '' });

    await pressControl('Try again');

    expect(app.getCommands('utterance')).toHaveLength(2);
  });

  it('keeps the emergency banner when the app is backgrounded', async () => {
    await app.receiveReply({}, { triage: 'emergency' });

    await moveAppToBackground();
    await app.receiveEvent({ type: 'ended', hasSummary: true });

    expect(screen.getByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
  });
});

describe('ending', () => {
  beforeEach(() => app.startCheck());

  it('returns to chat once the summary is saved', async () => {
    await pressControl('End Live Check');
    await app.receiveEvent({ type: 'ended', hasSummary: true });

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  it('says so when the summary was not saved', async () => {
    await pressControl('End Live Check');

    await app.receiveEvent({ type: 'error', code: 'service_unavailable', message: '' });

    expect(screen.getByText('The summary wasn’t saved')).toBeOnTheScreen();
  });

  it('ends when the app is backgrounded', async () => {
    await moveAppToBackground();

    expect(app.getCommands('end')).toHaveLength(1);
  });

  it('sends unanswered words through chat when the connection drops', async () => {
    await app.speakText('she collapsed');

    await act(async () => app.socket.disconnect());
    await advanceTime(1000);

    expect(app.server.state.messages).toContainEqual(
      expect.objectContaining({ role: 'user', text: 'she collapsed' }),
    );
  });

  it('treats a silent server as a dropped connection', async () => {
    await advanceTime(17_000);

    expect(screen.getByText('The connection dropped')).toBeOnTheScreen();
  });

  it('starts again on a new connection', async () => {
    const firstSocket = app.socket;
    await act(async () => firstSocket.disconnect());

    await pressControl('Start again');

    expect(app.socket).not.toBe(firstSocket);
  });
});

describe('denied permissions', () => {
  it('sends a chosen photo and text without the camera', async () => {
    mockRequestCamera.mockResolvedValue({ granted: false });
    await app.startCheck();

    await pressControl('Add a photo');
    await sendChatText('her ear smells');

    expect(app.socket.sentMessages.slice(1)).toMatchObject([
      { type: 'frame', isChosen: true },
      { type: 'utterance', text: 'her ear smells' },
    ]);
  });

  it('links to the system settings without the microphone', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    app.speech.isPermitted = false;
    await app.startCheck();

    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('never listens on a phone without on-device recognition', async () => {
    app.speech.isSupported = false;
    await app.startCheck();

    await waitForMicrophone();

    expect(app.speech.isListening).toBe(false);
  });
});
