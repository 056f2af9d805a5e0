import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { signedOutSnapshot, type WidgetKind, type WidgetSnapshot } from '@shared/domain/widget-snapshot';
import { AndroidWidget } from './android-widget';

const STORAGE_KEY = 'widget-snapshot';

/** By the names in app.config.ts, which become Java classes. */
const KINDS: Record<string, WidgetKind> = { Schedule: 'schedule', Sessions: 'sessions' };

function draw(snapshot: WidgetSnapshot, widgetName: string): WidgetRepresentation {
  const props = { panel: snapshot[KINDS[widgetName] ?? 'schedule'], now: new Date() };
  return {
    light: <AndroidWidget {...props} scheme="light" />,
    dark: <AndroidWidget {...props} scheme="dark" />,
  };
}

export async function publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  for (const widgetName of Object.keys(KINDS))
    await requestWidgetUpdate({ widgetName, renderWidget: () => draw(snapshot, widgetName) });
}

/** Android calls back, with no screen, when a widget is added or resized and every half hour. */
export function answerWidgetRequests(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    renderWidget(draw(stored ? JSON.parse(stored) : signedOutSnapshot(), widgetInfo.widgetName));
  });
}
