import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { Plan } from '@/network/generated';

import { advanceTime, pressControl, TestApp } from '../support/TestApp';

const SAVE_ROUTE = 'PUT /pets/:petId/health-check-draft/:area';
const FINISH_ROUTE = 'POST /pets/:petId/health-checks';

const mockRequestPermission = jest.fn();

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'file:///photo.jpg', width: 1200, height: 900 });
    render = () => null;
  }
  return { CameraView, useCameraPermissions: () => [null, mockRequestPermission] };
});

function createApp(plan: Plan = 'solo') {
  const app = new TestApp();
  app.signIn({ plan });
  app.addPet();
  return app;
}

async function launchCheck(app = createApp()) {
  await app.launch('/health-check');
  await screen.findByText(/Step 1 of 6/);
  return app;
}

async function completeSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressControl('No to all');
    await pressControl(/^(Next|See results)$/);
  }
}

describe('the steps', () => {
  it('need every answer before moving on', async () => {
    await launchCheck();
    await pressControl('No: Is it urgent?', 'radio');
    expect(screen.getByRole('button', { name: '1 question left' })).toBeDisabled();
  });

  it('keep a yes when the rest is answered no', async () => {
    await launchCheck();
    await pressControl('Yes: Is it sore?', 'radio');
    await pressControl('No to the rest');
    expect(screen.getByRole('radio', { name: 'Yes: Is it sore?' })).toBeChecked();
  });

  it('keep two answers that arrive before a render', async () => {
    await launchCheck();
    const controls = screen.getAllByRole('radio', { name: /^No:/ });
    await act(async () => controls.forEach((control) => fireEvent.press(control)));
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it('end on the results', async () => {
    await launchCheck();
    await completeSteps(6);
    expect(await screen.findByLabelText('60 of 60')).toBeOnTheScreen();
  });

  it('resume at the first unfinished one', async () => {
    const app = await launchCheck();
    await completeSteps(2);
    await app.restart('/health-check');
    expect(await screen.findByText(/Step 3 of 6/)).toBeOnTheScreen();
  });

  it('restart when the draft was finished on another phone', async () => {
    const app = await launchCheck();
    await completeSteps(2);
    await advanceTime(100);
    app.server.state.draftSteps = {};
    await app.restart('/health-check');
    expect(await screen.findByText(/Step 1 of 6/)).toBeOnTheScreen();
  });

  it('can be started over', async () => {
    await launchCheck();
    await completeSteps(1);
    await pressControl('Start over');
    await pressControl('Delete and start over');
    await screen.findByText(/Step 1 of 6/);
    expect(screen.getByRole('button', { name: '2 questions left' })).toBeOnTheScreen();
  });

  it('send every answer at the end when saving failed', async () => {
    const app = await launchCheck();
    app.server.failRoute(SAVE_ROUTE);
    await pressControl('Yes: Is it sore?', 'radio');
    await pressControl('No to the rest');
    await pressControl('Next');
    await completeSteps(5);
    await screen.findByLabelText('60 of 60');
    expect(app.server.getRequests(FINISH_ROUTE)[0]?.body).toHaveProperty('areas.0.answers', {
      noseMouthSore: true,
      noseMouthUrgent: false,
    });
  });

  it('save an answer given offline when the connection returns', async () => {
    const app = await launchCheck();
    await app.setOnline(false);
    await pressControl('Yes: Is it sore?', 'radio');
    await app.setOnline(true);
    await advanceTime(100);
    expect(app.server.state.draftSteps.noseMouth?.answers).toEqual({ noseMouthSore: true });
  });

  it('keep an answer given offline across a restart', async () => {
    const app = await launchCheck();
    await app.setOnline(false);
    await pressControl('Yes: Is it sore?', 'radio');
    await app.restart();
    await app.setOnline(true);

    await pressControl('Tools');
    await pressControl(/360° Check/);

    expect(await screen.findByRole('radio', { name: 'Yes: Is it sore?' })).toBeChecked();
  });

  it('can be finished again after a failure', async () => {
    const app = await launchCheck();
    app.server.failRoute(FINISH_ROUTE);
    await completeSteps(6);
    await screen.findByText(/went wrong/);
    app.server.restoreRoute(FINISH_ROUTE);
    await pressControl('See results');
    expect(await screen.findByLabelText('60 of 60')).toBeOnTheScreen();
  });

  it('offer a retry when they fail to load', async () => {
    const app = createApp();
    app.server.failRoute('GET /pets/:petId/health-check-draft');
    await app.launch('/health-check');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('are locked on the free plan', async () => {
    await createApp('free').launch('/health-check');
    expect(await screen.findByText('Part of Premium')).toBeOnTheScreen();
  });
});

describe('a red flag', () => {
  it('shows the emergency banner at once, even offline', async () => {
    const app = await launchCheck();
    await app.setOnline(false);
    await pressControl('Yes: Is it urgent?', 'radio');
    expect(screen.getByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
  });

  it('keeps its banner on later steps', async () => {
    await launchCheck();
    await pressControl('Yes: Is it urgent?', 'radio');
    await pressControl('Back');
    await pressControl('No to the rest');
    await pressControl('Next');
    expect(screen.getByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
  });

  (Platform.OS === 'android' ? it : it.skip)('closes on the back key, to its step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchCheck();
    await pressControl('Yes: Is it urgent?', 'radio');

    await act(async () => addListener.mock.lastCall?.[1]({} as never));

    expect(screen.getByText(/Step 1 of 6/)).toBeOnTheScreen();
  });

  it('can be retracted', async () => {
    await launchCheck();
    await pressControl('Yes: Is it urgent?', 'radio');
    await pressControl('I tapped Yes by mistake');
    expect(screen.getByRole('radio', { name: 'No: Is it urgent?' })).toBeChecked();
  });
});

describe('a photo', () => {
  it('from the camera is saved with its step', async () => {
    mockRequestPermission.mockResolvedValue({ granted: true });
    const app = await launchCheck();
    await pressControl('Take photo');
    await pressControl('Take the photo');
    await screen.findByText('Photo added');
    await advanceTime(100);
    const { draftSteps, media } = app.server.state;
    expect(draftSteps.noseMouth?.photoId).toBe(media[0]?.id);
  });

  it('comes from the library when the camera is denied', async () => {
    mockRequestPermission.mockResolvedValue({ granted: false });
    await launchCheck();
    await pressControl('Take photo');
    await screen.findByText(/The camera isn’t available/);
    await pressControl('Choose photo');
    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
  });

  it('prompts a retake when it is blurred', async () => {
    const app = await launchCheck();
    app.server.state.scriptedPhotoProblems.push('blurred');
    await pressControl('Choose photo');
    expect(await screen.findByText(/That photo looks blurry/)).toBeOnTheScreen();
  });

  it('can be sent again after a failed upload', async () => {
    const app = await launchCheck();
    app.server.failRoute('POST /media');
    await pressControl('Choose photo');
    await screen.findByText(/went wrong/);
    app.server.restoreRoute('POST /media');
    await pressControl('Try again');
    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
  });
});
