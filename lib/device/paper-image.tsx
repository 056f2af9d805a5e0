import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from './image-fit';

interface PaperImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** A whole image, as large as its parent allows, on white so that transparent parts read in the dark too. */
export function PaperImage({ uri, label, onError }: PaperImageProps): ReactElement {
  const [frame, setFrame] = useState<Size>();
  const [natural, setNatural] = useState<Size>();
  const scale = frame && natural && Math.min(frame.width / natural.width, frame.height / natural.height);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        // Its disk cache would outlive sign-out, and a downscaled copy would blur when zoomed.
        cachePolicy="none"
        allowDownscaling={false}
        transition={0}
        onLoad={({ source }) => setNatural(source)}
        onError={onError}
        style={
          scale
            ? [styles.paper, { width: natural.width * scale, height: natural.height * scale }]
            : StyleSheet.absoluteFill
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: 'white', borderRadius: 6 },
});
