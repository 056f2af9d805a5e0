import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Problem } from '@/hooks/use-outbox';
import { copyText } from '@/lib/device/clipboard';

function ProblemCard({
  problem: { label, reason, willRetry, note, dismiss },
}: {
  problem: Problem;
}): ReactElement {
  const { t } = useTranslation();
  // A toast would be hidden behind this sheet.
  const [copied, setCopied] = useState(false);
  const losesSomething = Boolean(note) || willRetry;
  return (
    <Card className="gap-2">
      <Text variant="row">{label}</Text>
      <Text tone="error">{willRetry ? t('offline.willRetry', { reason }) : reason}</Text>
      {note ? (
        <>
          <Text selectable className="rounded-control bg-page p-3">
            {note}
          </Text>
          <Button
            small
            variant="secondary"
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={t(copied ? 'offline.noteCopied' : 'offline.copyNote')}
            onPress={() => void copyText(note).then(setCopied)}
          />
        </>
      ) : null}
      <Button
        small
        variant={losesSomething ? 'ghostDanger' : 'secondary'}
        label={t(note ? 'offline.discardNote' : willRetry ? 'offline.discard' : 'offline.dismiss')}
        onPress={dismiss}
      />
    </Card>
  );
}

export function ProblemsSheet({
  problems,
  onClose,
}: {
  problems: Problem[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('offline.problemsTitle')} onClose={onClose}>
      {problems.map((problem) => (
        <ProblemCard key={problem.id} problem={problem} />
      ))}
    </Sheet>
  );
}
