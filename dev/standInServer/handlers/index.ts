import type { Handlers } from '../routing';
import { accountHandlers } from './accounts';
import { messageHandlers } from './messages';
import { petHandlers } from './pets';

export const handlers: Handlers = {
  ...accountHandlers,
  ...messageHandlers,
  ...petHandlers,
};
