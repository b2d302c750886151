import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { apiClient } from '@/network/apiClient';
import type { PetResponse, UserResponse } from '@/network/generated';
import { PlatformServicesContext, type PlatformServices } from '@/platform/PlatformServices';
import { useSessionStore } from '@/stores/sessionStore';

import { createTestServices } from './testServices';
import { StandInServer } from '../../dev/standInServer';
import { signInUser } from '../../dev/standInServer/handlers/accounts';
import { buildPet } from '../../dev/standInServer/handlers/pets';

const ROUTE_DIRECTORY = './app';

// Loading the routes at import keeps their transformation out of the first test's timeout.
const routeContext = getMockContext(ROUTE_DIRECTORY);
routeContext.keys().forEach(routeContext);

/** The whole app, with its real routes, against the stand-in server. */
export class TestApp {
  readonly server = new StandInServer();
  readonly services: PlatformServices;
  private userId = '';

  constructor(services: Partial<PlatformServices> = {}) {
    this.services = { ...createTestServices(), ...services };
    apiClient.defaults.adapter = this.server.adapter;
  }

  /** Stores a session, as an earlier launch would have. */
  signIn(fields: Partial<UserResponse> = {}): UserResponse {
    const { token, user } = signInUser(this.server.state, { email: 'sam@example.com', ...fields });
    void this.services.secureStorage.setItem('session', JSON.stringify({ token, userId: user.id }));
    this.userId = user.id;
    return user;
  }

  /** Adds a pet, by default the dog Luna, to the signed-in user. */
  addPet(fields: Partial<PetResponse> = {}): PetResponse {
    const pet = buildPet({ ownerId: this.userId, ...fields });
    this.server.state.pets.push(pet);
    return pet;
  }

  /** Renders the app at `initialUrl`, with fake timers. */
  async launch(initialUrl = '/'): Promise<void> {
    renderRouter(ROUTE_DIRECTORY, {
      initialUrl,
      wrapper: ({ children }) => (
        <PlatformServicesContext value={this.services}>{children}</PlatformServicesContext>
      ),
    });
    await advanceTime(0);
  }

  /** Launches again with only what was stored. */
  async restart(initialUrl = '/'): Promise<void> {
    await advanceTime(100);
    screen.unmount();
    useSessionStore.setState(useSessionStore.getInitialState());
    await this.launch(initialUrl);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.server.isReachable = isOnline;
    await act(async () => onlineManager.setOnline(isOnline));
  }
}

/** Advances in two steps, because `act` defers the render that may start the next timer. */
export async function advanceTime(milliseconds: number): Promise<void> {
  const firstStepMs = Math.floor(milliseconds / 2);
  await act(() => jest.advanceTimersByTimeAsync(firstStepMs));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds - firstStepMs));
}

type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'link';

/** Waits for the control named `name`, then presses it. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function sendChatText(text: string): Promise<void> {
  await enterText('Message', text);
  await pressControl('Send');
}
