import { t } from '@shared/i18n';
import { Button } from './button';
import type { Question } from './confirm';
import { showOverlay } from './overlay';
import { Sheet } from './sheet';
import { Text } from './text';

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) =>
    showOverlay((close) => {
      const answer = (agreed: boolean) => () => {
        close();
        resolve(agreed);
      };
      return (
        <Sheet
          key={title}
          title={title}
          onClose={answer(false)}
          footer={
            <>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={answer(true)}
              />
              <Button label={cancelLabel} variant="ghost" onPress={answer(false)} />
            </>
          }
        >
          {message ? <Text tone="muted">{message}</Text> : null}
        </Sheet>
      );
    }),
  );
}
