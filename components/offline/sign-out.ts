import { confirm } from '@/components/ui/confirm';
import { countLostOnSignOut } from '@/lib/outbox';
import { signOut } from '@/lib/session';
import { t } from '@shared/i18n';

/** Sends what it can, and asks before throwing the rest away. */
export async function signOutWithWarning(): Promise<void> {
  const count = await countLostOnSignOut();
  const question = {
    title: t('offline.signOut.unsentTitle'),
    message: t('offline.signOut.unsent', { count }),
    confirmLabel: t('offline.signOut.confirm'),
    destructive: true,
  };
  if (count === 0 || (await confirm(question))) await signOut();
}
