import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { CastReceiver, GoogleCastAdapter } from '../../native/adapters/cast';
import { castToReceiver } from '../../services/castSession';
import { ListGroup, ListRow, Notice, useTheme } from '../ui';

interface ReceiverListProps {
  googleCast: GoogleCastAdapter;
  onPaired: () => void;
}

export function ReceiverList({ googleCast, onPaired }: ReceiverListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [receivers, setReceivers] = useState<CastReceiver[]>([]);
  const connection = useMutation({
    mutationFn: (receiver: CastReceiver) => castToReceiver(googleCast, receiver.id),
    onSuccess: onPaired,
  });
  const spinner = <ActivityIndicator color={colors.accent} aria-hidden />;

  return (
    <>
      <View>
        <googleCast.ReceiverDiscovery onReceiversChange={setReceivers} />
        <ListGroup title={t('cast.receivers.title')}>
          {receivers.length === 0 && (
            <ListRow
              icon="wifi"
              tone="neutral"
              title={t('cast.sameNetwork')}
              subtitle={t('cast.receivers.searching')}
              trailing={spinner}
            />
          )}
          {receivers.map((receiver) => (
            <ListRow
              key={receiver.id}
              icon="tv-outline"
              title={receiver.name}
              trailing={connection.isPending && connection.variables.id === receiver.id ? spinner : undefined}
              onPress={connection.isPending ? undefined : () => connection.mutate(receiver)}
            />
          ))}
        </ListGroup>
      </View>
      {connection.isError && (
        <Notice tone="danger" message={t('cast.receivers.failed', { name: connection.variables.name })} />
      )}
    </>
  );
}
