import { ActionSheetIOS, Platform } from 'react-native';
import { t } from '@shared/i18n';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { showOverlay } from './overlay';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';
import { Text } from './text';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title: string;
  message?: string;
  /** An action that a condition turned off is left out. */
  actions: (MenuAction | false | null | undefined)[];
}

export function showActionMenu({ title, message, actions: offered }: Menu): void {
  const actions = offered.filter((action): action is MenuAction => Boolean(action));
  // iOS cannot open a picker or the share sheet while a modal of ours is closing; its own menu waits.
  if (Platform.OS === 'ios') {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(({ label }) => label), t('common.cancel')],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ destructive }, index) => (destructive ? [index] : [])),
      },
      (index) => actions[index]?.onPress(),
    );
    return;
  }
  showOverlay((close) => (
    <Sheet key={title} title={title} onClose={close}>
      {message ? <Text tone="muted">{message}</Text> : null}
      <RowGroup>
        {actions.map(({ label, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            bare
            title={label}
            icon={icon}
            tone={destructive ? 'error' : undefined}
            chevron={false}
            onPress={() => {
              close();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  ));
}
