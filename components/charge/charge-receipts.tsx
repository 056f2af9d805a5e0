import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReceiptPreview } from '@/components/receipts/receipt-preview';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import type { ShownCharge } from '@/hooks/use-charge';
import { useToday } from '@/hooks/use-today';
import { whoAndWhen } from './charge-history';

/** Newest first. Only the one that waits starts open, so the others' files are fetched on request. */
export function ChargeReceipts({ charge }: { charge: ShownCharge }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday(charge.business.timeZone);
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  if (charge.receipts.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('chargePage.receipts.title')}</SectionLabel>
      <RowGroup>
        {[...charge.receipts].reverse().map((receipt) => {
          const open = toggled[receipt.id] ?? (receipt.decision === null && receipt.fileUrl !== null);
          return (
            <View key={receipt.id}>
              <ListRow
                bare
                icon={receipt.mimeType === 'application/pdf' ? 'document-text-outline' : 'image-outline'}
                title={t(`chargePage.receipts.decision.${receipt.decision ?? 'waiting'}`)}
                subtitle={whoAndWhen(charge, receipt.sentBy, receipt.uploadedAt, today)}
                trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />}
                onPress={() => setToggled({ ...toggled, [receipt.id]: !open })}
              />
              {open && <ReceiptPreview receipt={receipt} className="mx-3 mb-3 h-80" />}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
