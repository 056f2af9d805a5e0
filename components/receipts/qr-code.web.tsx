import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';

function Space({ size }: QRCodeProps): ReactElement {
  return <View style={{ width: size, height: size }} />;
}

// Its libraries stay out of the first download. If they cannot be fetched, the code can still be copied.
const Drawing = lazy<ComponentType<QRCodeProps>>(() =>
  import('react-native-qrcode-svg').catch(() => ({ default: Space })),
);

export function QRCode(props: QRCodeProps): ReactElement {
  return (
    <Suspense fallback={<Space {...props} />}>
      <Drawing {...props} />
    </Suspense>
  );
}
