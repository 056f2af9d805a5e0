import type { DevicePlatform } from '@shared/domain/message';
import type { MessageHandler, PushGateway, PushMessage } from './push-gateway';

export interface LocalGateway extends PushGateway {
  registrations: { userId: string; installationId: string; platform: DevicePlatform }[];
  emit(message: PushMessage): Promise<void>;
}

/** A gateway with no server: it records registrations and emits the test messages that it is given. */
export function createLocalGateway(): LocalGateway {
  const handlers = new Set<MessageHandler>();
  const registrations: LocalGateway['registrations'] = [];
  return {
    registrations,
    register: async (userId, installationId, platform) =>
      void registrations.push({ userId, installationId, platform }),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async emit(message) {
      for (const handler of handlers) await handler(message);
    },
  };
}
