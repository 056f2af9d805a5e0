import { AppRegistry, NativeModules, Platform } from 'react-native';
import { panelAt } from '@shared/domain/widget-snapshot';

// The native halves of react-native-android-widget and @bacons/apple-targets, whose JavaScript runs as it is.
// Import this before the app.

export const APP_GROUP = 'group.test';
const ANDROID_NAMES = { schedule: 'Schedule', sessions: 'Sessions' };

const drawn = new Map();
const defaults = new Map();
let reloaded;

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320, height: 180 }],
  drawWidgetById: (config, widgetName) => drawn.set(widgetName, config),
};

globalThis.expo.modules.ExtensionStorage = {
  setString: (key, value, group) => defaults.set(`${group}/${key}`, value),
  reloadWidget: () => (reloaded = defaults.get(`${APP_GROUP}/snapshot`)),
};

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

const flatten = (node) => [node.props, ...(node.children ?? []).flatMap(flatten)];

export const homeScreen = {
  /** Android's periodic update, which runs with the app closed. On iOS the timeline moves by itself. */
  async tick() {
    if (Platform.OS !== 'android') return;
    const task = registerTask.mock.lastCall[1]();
    for (const widgetName of Object.values(ANDROID_NAMES))
      await task({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1 });
  },

  /** A widget's lines and links, top to bottom. For iOS, `panelAt` stands in for the Swift that reads the snapshot. */
  read(kind) {
    if (Platform.OS === 'android') {
      const parts = flatten(drawn.get(ANDROID_NAMES[kind]).light);
      return {
        lines: parts.flatMap(({ text }) => text ?? []),
        links: parts.flatMap(({ clickActionData }) => clickActionData?.uri ?? []),
      };
    }
    const panel = JSON.parse(reloaded)[kind];
    const { rows, message } = panelAt(panel, new Date());
    return {
      lines: [
        panel.title,
        ...(rows.length > 0 ? rows.flatMap(({ when, title }) => [when, title]) : [message]),
      ],
      links: [panel.url, ...rows.map(({ url }) => url)],
    };
  },

  backgrounds: (kind) =>
    Object.values(drawn.get(ANDROID_NAMES[kind])).map(({ props }) => props.backgroundColor),
  sharedWithExtension: () => [...defaults.values()],

  clear() {
    drawn.clear();
    defaults.clear();
    reloaded = undefined;
  },
};
