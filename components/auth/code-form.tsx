import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useRequestCode, useVerifyCode } from '@/hooks/use-sign-in';
import type { SentCode } from '@/lib/api/client';
import { formatPhone } from '@shared/domain/phone';
import { AuthFrame } from './auth-frame';
import { CODE_LENGTH, CodeInput } from './code-input';

function ResendButton({
  afterSeconds,
  onPress,
}: {
  afterSeconds: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(afterSeconds);
  useEffect(() => {
    // Counted from the clock: timers pause while the user reads the SMS in another app.
    const readyAt = Date.now() + afterSeconds * 1_000;
    const timer = setInterval(
      () => setSeconds(Math.max(0, Math.ceil((readyAt - Date.now()) / 1_000))),
      1_000,
    );
    return () => clearInterval(timer);
  }, [afterSeconds]);
  if (seconds === 0) return <Button variant="ghost" label={t('auth.code.resend')} onPress={onPress} />;
  return (
    <Text variant="meta" tabular className="text-center">
      {t('auth.code.resendIn', { seconds })}
    </Text>
  );
}

export function CodeForm({
  sent,
  onChangeNumber,
}: {
  sent: SentCode;
  onChangeNumber: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { phone } = sent;
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const error = verify.error ?? resend.error;

  function type(digits: string): void {
    if (verify.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verify.mutate({ phone, code: digits }, { onError: () => setCode('') });
  }

  function sendAgain(): void {
    verify.reset();
    resend.mutate({ phone });
  }

  return (
    <AuthFrame title={t('auth.code.title')}>
      <View>
        <Text tone="muted" className="text-center">
          {t(sent.delivery === 'sms' ? 'auth.code.sentTo' : 'auth.code.printedFor')}
        </Text>
        <Text weight="bold" className="text-center">
          {formatPhone(phone)}
        </Text>
      </View>
      <CodeInput label={t('auth.code.label')} value={code} onChange={type} />
      {error && <Notice tone="error" title={error.message} />}
      {(verify.isPending || resend.isPending) && <Spinner />}
      <ResendButton key={resend.submittedAt} afterSeconds={sent.resendInSeconds} onPress={sendAgain} />
      <Button variant="secondary" label={t('auth.code.changeNumber')} onPress={onChangeNumber} />
    </AuthFrame>
  );
}
