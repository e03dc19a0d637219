import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelDetail } from '../../types/catalog';
import { AppText, Badge, createThemedStyles, HeroScreen, RemoteImage, spacing } from '../ui';

interface ArAccessScreenProps {
  model: ModelDetail;
  title: string;
  message: string;
  /** Buttons. */
  actions: ReactNode;
  children?: ReactNode;
}

/** What precedes the camera: the chosen house with its size, and why the camera is not open yet. */
export function ArAccessScreen({
  model,
  title,
  message,
  actions,
  children,
}: ArAccessScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDimensions } = useFormatters();
  const dimensions = formatDimensions(model.footprintWidthM, model.footprintDepthM);
  const { url, thumbnailUrl } = model.coverImage;
  const hero = (
    <>
      <RemoteImage url={url} placeholderUrl={thumbnailUrl} style={StyleSheet.absoluteFill} />
      <View style={styles.dimensionLine}>
        <View style={styles.tick} />
        <View style={styles.line} />
        <Badge tone="overlay" icon="scan" label={t('ar.trueSize', { dimensions })} />
        <View style={styles.line} />
        <View style={styles.tick} />
      </View>
    </>
  );
  return (
    <HeroScreen title={model.name} hero={hero} footer={actions}>
      <View style={styles.texts}>
        <AppText variant="label" color="accent">
          {model.name}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </HeroScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dimensionLine: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 2, backgroundColor: colors.onOverlay },
  tick: { width: 2, height: 16, backgroundColor: colors.onOverlay },
  texts: { gap: spacing.xs },
}));
