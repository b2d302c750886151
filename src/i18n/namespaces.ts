import { auth } from './en/auth';
import { billing } from './en/billing';
import { chat } from './en/chat';
import { common } from './en/common';
import { disclaimer } from './en/disclaimer';
import { emergency } from './en/emergency';
import { errors } from './en/errors';
import { healthCheck } from './en/healthCheck';
import { liveCheck } from './en/liveCheck';
import { media } from './en/media';
import { nutrition } from './en/nutrition';
import { outbox } from './en/outbox';
import { petProfile } from './en/petProfile';
import { pets } from './en/pets';
import { records } from './en/records';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { timeline } from './en/timeline';

export const namespaces = {
  auth,
  billing,
  chat,
  common,
  disclaimer,
  emergency,
  errors,
  healthCheck,
  liveCheck,
  media,
  outbox,
  nutrition,
  petProfile,
  pets,
  records,
  reminders,
  settings,
  timeline,
};
