import type { DevicePlatform } from '@shared/domain/message';
import type { RouterOutputs } from '../api/types';

export type PushMessage = RouterOutputs['messages']['pending']['show'][number];

/** A message is acknowledged only once every handler has dealt with it. */
export type MessageHandler = (message: PushMessage) => void | Promise<void>;

export interface PushGateway {
  register(userId: string, installationId: string, platform: DevicePlatform): Promise<void>;
  /** Messages flow while there is a handler. Returns the function that removes it. */
  onMessage(handler: MessageHandler): () => void;
}
