import type { ReactElement } from 'react';
import { CodeForm } from '@/components/auth/code-form';
import { PhoneForm } from '@/components/auth/phone-form';
import { HomeRedirect } from '@/components/shell/home-redirect';
import { useSession } from '@/hooks/use-session';
import { useRequestCode } from '@/hooks/use-sign-in';

export default function SignIn(): ReactElement {
  const { status } = useSession();
  const request = useRequestCode();
  if (status !== 'signedOut') return <HomeRedirect />;
  if (request.data) return <CodeForm sent={request.data} onChangeNumber={request.reset} />;
  return <PhoneForm onSend={(phone) => request.mutateAsync({ phone })} />;
}
