import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Capture } from '../../hooks/ar/useCapture';
import { useBackButton } from '../../hooks/useBackButton';
import { confirmAction } from '../../stores/dialogStore';
import {
  AppText,
  Button,
  createThemedStyles,
  IconButton,
  Notice,
  radii,
  Row,
  spacing,
  ThemedStatusBar,
} from '../ui';
import { ExportActions } from './ExportActions';
import { VideoPreview } from './VideoPreview';

interface CaptureReviewProps {
  capture: Capture;
  onAttach: (capture: Capture) => Promise<void>;
  onClose: () => void;
}

export function CaptureReview({ capture, onAttach, onClose }: CaptureReviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isExported, setIsExported] = useState(false);
  const attach = useMutation({ mutationFn: () => onAttach(capture), onSuccess: () => onClose() });
  const title = t(capture.type === 'photo' ? 'capture.yourPhoto' : 'capture.yourVideo');

  const closeReview = useCallback(async () => {
    const question = { title: t('capture.discardTitle'), message: t('capture.discardMessage') };
    if (
      isExported ||
      (await confirmAction({ ...question, confirmLabel: t('capture.discard'), isDestructive: true }))
    ) {
      onClose();
    }
  }, [isExported, onClose, t]);
  useBackButton(true, closeReview);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.review,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <ThemedStatusBar />
      <Row>
        <AppText role="heading" variant="heading" style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={closeReview} />
      </Row>
      <View style={[styles.media, { aspectRatio: width / height }]}>
        {capture.type === 'photo' ? (
          <Image
            source={{ uri: capture.uri }}
            contentFit="contain"
            accessibilityLabel={title}
            style={styles.fill}
          />
        ) : (
          <VideoPreview uri={capture.uri} />
        )}
      </View>
      <ExportActions uri={capture.uri} mimeType={capture.mimeType} onExport={() => setIsExported(true)} />
      {attach.isError && <Notice tone="danger" message={t('capture.failed')} />}
      <Button
        label={t('capture.attach')}
        icon="attach"
        isLoading={attach.isPending}
        onPress={() => attach.mutate()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  review: {
    ...StyleSheet.absoluteFill,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  media: {
    flex: 1,
    alignSelf: 'center',
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
}));
