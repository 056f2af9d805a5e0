import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DevicePlatform } from '@shared/domain/message';
import { newCommandId } from '../api';
import { scheduleBackgroundSync } from '../device/background-task';
import { notifier } from '../device/notifier';
import { followKnownCharges } from './known-charges';
import { openTarget, type MessageTarget } from './message-target';
import { showMessage } from './notification-center';
import type { PushGateway } from './push-gateway';

const INSTALLATION_KEY = 'installation';

async function installationId(): Promise<string> {
  const id = (await AsyncStorage.getItem(INSTALLATION_KEY)) ?? newCommandId();
  await AsyncStorage.setItem(INSTALLATION_KEY, id);
  return id;
}

/** Everything that brings messages to a signed-in user's open app. Returns the function that stops it. */
export function startDelivery(gateway: PushGateway, userId: string): () => void {
  const stopMessages = gateway.onMessage(showMessage);
  const stopFollowing = Platform.OS === 'web' ? undefined : followKnownCharges();
  const taps = notifier.onTap((data) => 'path' in data && openTarget(data as MessageTarget));
  // Messages do not wait for either, and the next launch tries both again.
  void Promise.allSettled([
    installationId().then((id) => gateway.register(userId, id, Platform.OS as DevicePlatform)),
    scheduleBackgroundSync(),
  ]);
  return () => {
    stopMessages();
    stopFollowing?.();
    void taps.then((stop) => stop());
  };
}
