import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOffline } from '../../stores/connectionStore';
import { Notice } from './Notice';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline')}
      message={message ?? t('common.offlineMessage')}
      style={style}
    />
  );
}
