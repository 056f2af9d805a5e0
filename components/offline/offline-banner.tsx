import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { useProblems, useUnsentCount } from '@/hooks/use-outbox';
import { ProblemsSheet } from './problems-sheet';

interface OfflineBannerProps {
  /** What the screen holds. With nothing saved, the screen itself says that there is no connection. */
  content: 'saved' | 'form' | 'nothing';
}

/** Says what being offline means here, and keeps refused changes in sight until they are dismissed. */
export function OfflineBanner({ content }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const unsent = useUnsentCount();
  const problems = useProblems();
  const [reviewing, setReviewing] = useState(false);
  if (reviewing && problems.length === 0) setReviewing(false);
  const warns = !online && (content !== 'nothing' || unsent > 0);
  if (!warns && problems.length === 0) return null;

  return (
    <View aria-live="polite" className="gap-2 pb-2">
      {warns && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t(`offline.banner.${content}`)}
          detail={unsent > 0 ? t('offline.unsent', { count: unsent }) : undefined}
        />
      )}
      {problems.length > 0 && (
        <Notice
          tone="error"
          title={t('offline.problems', { count: problems.length })}
          actionLabel={t('offline.review')}
          onPress={() => setReviewing(true)}
        />
      )}
      {reviewing && <ProblemsSheet problems={problems} onClose={() => setReviewing(false)} />}
    </View>
  );
}
