import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, type PdfViewProps } from './viewer-props';

const FIT_WIDTH = 0;

/** Every page of a PDF that is on this device, in one scrolling column. */
export function PdfView({ uri, label, zoom, onLoad, onError }: PdfViewProps): ReactElement {
  return (
    <View style={styles.fill} accessible accessibilityRole="image" accessibilityLabel={label}>
      <Pdf
        source={{ uri }}
        style={styles.fill}
        fitPolicy={FIT_WIDTH}
        scale={zoom}
        maxScale={MAX_ZOOM}
        trustAllCerts={false}
        onLoadComplete={(pageCount) => onLoad(pageCount)}
        onError={(error) => onError(/password/i.test(String(error)) ? 'password' : 'unreadable')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
