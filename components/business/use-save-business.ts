import { useUpdateBusiness } from '@/hooks/use-settings';
import type { RouterInputs } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { t } from '@shared/i18n';

/** Saves one page of settings and leaves it. */
export function useSaveBusiness(): (change: RouterInputs['business']['update']) => Promise<void> {
  const update = useUpdateBusiness();
  return async (change) => {
    await update(change);
    toast.success(t('common.saved'));
    goBack('/settings');
  };
}
