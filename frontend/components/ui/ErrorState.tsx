import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../services/ApiError';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
