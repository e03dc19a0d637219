import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RequestActions } from '../../hooks/quotes/useRequestActions';
import type { RequestItem } from '../../services/quotes/requestItems';
import { getErrorCodeMessage } from '../../utils/getErrorMessage';
import {
  AppText,
  Badge,
  Button,
  Card,
  Notice,
  radii,
  RemoteImage,
  Row,
  Skeleton,
  spacing,
  type IconName,
  type Tone,
} from '../ui';
import { RequestTimeline } from './RequestTimeline';

const STATUS_BADGES: Record<RequestItem['status'], { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'warning', icon: 'time' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
  sent: { tone: 'accent', icon: 'paper-plane' },
  contacted: { tone: 'success', icon: 'chatbubble-ellipses' },
  closed: { tone: 'neutral', icon: 'checkmark-done' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

interface RequestCardProps {
  request: RequestItem;
  actions: RequestActions;
  onOpenDetails: (requestId: string) => void;
}

export function RequestCard({ request, actions, onOpenDetails }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, coverImage, rejection } = request;
  const isQueued = status === 'waiting' || status === 'rejected';
  const isEditable = rejection && rejection.code !== 'modelUnavailable';
  const buttonProps = { size: 'small', style: styles.button } as const;

  return (
    <Card isPadded={false} role="article" aria-label={request.modelName}>
      {coverImage && (
        <RemoteImage url={coverImage.thumbnailUrl} blurhash={coverImage.blurhash} style={styles.image} />
      )}
      <View style={styles.content}>
        <View>
          <Row isSpaced isWrapping style={styles.titleRow}>
            <AppText role="heading" variant="subheading" style={styles.title}>
              {request.modelName}
            </AppText>
            <Badge label={t(`quotes.statuses.${status}`)} {...STATUS_BADGES[status]} />
          </Row>
          <AppText color="textSecondary">{request.companyName}</AppText>
        </View>
        {rejection && <Notice tone="danger" message={getErrorCodeMessage(rejection.code)} />}
        {status === 'waiting' && (
          <AppText variant="caption" color="textSecondary">
            {t('quotes.list.waitingHint')}
          </AppText>
        )}
        {!isQueued && <RequestTimeline request={request} />}
        <Row isWrapping>
          {isEditable ? (
            <Button
              {...buttonProps}
              variant="secondary"
              label={t('quotes.list.edit')}
              onPress={() => actions.editRequest(request)}
            />
          ) : (
            <Button
              {...buttonProps}
              variant="secondary"
              label={t('quotes.list.details')}
              onPress={() => onOpenDetails(request.id)}
            />
          )}
          {isQueued && (
            <Button
              {...buttonProps}
              variant="neutral"
              label={t(rejection ? 'common.delete' : 'common.cancel')}
              onPress={() => actions.discardRequest(request)}
            />
          )}
          {status === 'sent' && (
            <Button
              {...buttonProps}
              variant="neutral"
              label={t('quotes.list.withdraw')}
              isLoading={actions.withdrawal.isPending && actions.withdrawal.variables.id === request.id}
              onPress={() => actions.withdrawRequest(request)}
            />
          )}
        </Row>
      </View>
    </Card>
  );
}

export function RequestCardSkeleton(): ReactElement {
  return (
    <Card isPadded={false}>
      <Skeleton radius={0} style={styles.image} />
      <View style={styles.content}>
        <Skeleton width="55%" height={20} />
        <Skeleton width="35%" height={16} />
        <Skeleton height={44} radius={radii.md} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 2.2 },
  content: { gap: spacing.lg, padding: spacing.lg },
  titleRow: { rowGap: spacing.xs },
  title: { flexShrink: 1 },
  button: { alignSelf: 'stretch', flexGrow: 1, flexBasis: 120 },
});
