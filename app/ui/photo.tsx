import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSnapshot } from 'valtio';
import type { LocalFile } from '../device.ts';
import { getDevice } from '../state/current-device.ts';
import { uploadProgress } from '../state/drafts.ts';
import { useTranslator } from '../state/preferences.ts';
import { reportAppError } from '../state/session.ts';
import { Progress } from './progress.tsx';
import { Sheet } from './sheet.tsx';
import { CONTROL_RADIUS, usePalette } from './theme.ts';

const THUMBNAIL_SIZE = 88;

function usePhotoUri(source: LocalFile | string): string | undefined {
  const [previewUri, setPreviewUri] = useState<string>();
  useEffect(() => {
    if (typeof source !== 'string')
      getDevice().files.getPreviewUri(source).then(setPreviewUri, reportAppError);
  }, [source]);
  return typeof source === 'string' ? source : previewUri;
}

/** A thumbnail that enlarges when pressed, and shows the progress of its upload. */
export function Photo({ source, label }: { source: LocalFile | string; label: string }) {
  const palette = usePalette();
  const { translate } = useTranslator();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const uri = usePhotoUri(source);
  const fraction = useSnapshot(uploadProgress)[typeof source === 'string' ? source : source.handle];
  return (
    <View style={styles.container}>
      <TouchableRipple
        role="button"
        aria-label={label}
        borderless
        onPress={() => setIsEnlarged(true)}
        style={[styles.thumbnail, { backgroundColor: palette.stage }]}
      >
        <Image
          source={uri}
          alt={label}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      </TouchableRipple>
      {fraction !== undefined && (
        <Progress label={translate('sell.uploading')} fraction={fraction} />
      )}
      {isEnlarged && (
        <Sheet title={label} onClose={() => setIsEnlarged(false)}>
          <Image
            source={uri}
            alt={label}
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.enlarged}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: THUMBNAIL_SIZE, gap: 4 },
  thumbnail: { height: THUMBNAIL_SIZE, borderRadius: CONTROL_RADIUS },
  enlarged: { width: '100%', aspectRatio: 0.85 },
});
