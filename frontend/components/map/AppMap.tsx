import { Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { MapViewProps } from '../../native/adapters/map';
import { AppText, createThemedStyles, Icon, Skeleton, spacing, useTheme } from '../ui';

const NO_INSETS = { top: 0, bottom: 0 };

type AppMapProps = Pick<MapViewProps, 'label' | 'viewport' | 'onPress'> &
  Partial<Pick<MapViewProps, 'insets' | 'markers' | 'polygons'>> & {
    isSatellite?: boolean;
    /** Tells the user what still works when the map cannot be shown. */
    unavailableMessage: string;
    style?: StyleProp<ViewStyle>;
  };

/** The themed map, or a notice in its area if there is no access token or the tiles fail. */
export function AppMap({
  insets = NO_INSETS,
  markers = [],
  polygons = [],
  isSatellite,
  unavailableMessage,
  style,
  ...mapProps
}: AppMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { MapView } = useDeviceAdapters().map;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const schemeStyle = isDark ? 'dark' : 'light';

  return (
    <View style={[styles.container, style]}>
      {MapView && (
        <Suspense fallback={<Skeleton height="100%" radius={0} />}>
          <MapView
            {...mapProps}
            insets={insets}
            markers={markers}
            polygons={polygons}
            polygonColor={colors.accent}
            mapStyle={isSatellite ? 'satellite' : schemeStyle}
            onLoad={() => setStatus('loaded')}
            onLoadError={() => setStatus((current) => (current === 'loaded' ? current : 'failed'))}
          />
        </Suspense>
      )}
      {(!MapView || status === 'failed') && (
        <View style={[styles.notice, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Icon name="map-outline" size={32} color="textSecondary" />
          <AppText variant="subheading" align="center">
            {t('map.unavailable')}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {unavailableMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  notice: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.surfaceMuted,
  },
}));
