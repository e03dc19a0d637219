import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOOTPRINT_TOLERANCE_RATIO } from '../../../backend/src/rules/modelImport';
import type { PublishingProblem } from '../../../backend/src/rules/publishing';
import { useFormatters } from '../../hooks/useFormatters';
import { STEP_BY_PROBLEM } from '../../utils/editorSteps';
import { ModelStatusBadges } from '../console/ModelStatusBadges';
import { PrivateImage } from '../console/PrivateImage';
import { AppText, Card, Icon, ListGroup, ListRow, Notice, spacing } from '../ui';
import { ModelActions } from './ModelActions';
import type { StepProps } from './stepProps';

export function ReviewStep({ model, draft, onStepChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatArea } = useFormatters();
  const { name, areaM2, price, currency, priceScope } = model.specs;
  const [cover] = model.images;
  const facts = [
    areaM2 && formatArea(areaM2),
    price && currency && formatPrice(price, currency),
    priceScope && t(`catalog.priceScopes.${priceScope}`),
  ];

  function getSolution(problem: PublishingProblem): (() => void) | undefined {
    if (problem === 'regionMissing') return () => navigation.navigate('ConsoleRegions');
    const step = STEP_BY_PROBLEM[problem];
    return step ? () => onStepChange(step) : undefined;
  }

  return (
    <>
      {model.takenDownReason !== null && (
        <Notice tone="danger" title={t('editor.review.takenDown')} message={model.takenDownReason} />
      )}
      {model.latestImport?.status === 'failed' && model.version && (
        <Notice tone="warning" message={t('editor.review.previousFile')} />
      )}
      {model.problems.length > 0 && (
        <ListGroup title={t('editor.review.missing')}>
          {model.problems.map((problem) => (
            <ListRow
              key={problem}
              leading={<Icon name="ellipse-outline" size={26} color="outline" />}
              title={t(`editor.problems.${problem}`, { limit: FOOTPRINT_TOLERANCE_RATIO * 100 })}
              onPress={getSolution(problem)}
            />
          ))}
        </ListGroup>
      )}
      <Card isPadded={false}>
        {cover && <PrivateImage url={cover.thumbnailUrl} blurhash={cover.blurhash} style={styles.cover} />}
        <View style={styles.texts}>
          <AppText variant="subheading">{name || t('editor.untitled')}</AppText>
          <AppText color="textSecondary">
            {facts.filter(Boolean).join(' · ') || t('console.models.noPrice')}
          </AppText>
          <ModelStatusBadges model={model} />
        </View>
      </Card>
      <ModelActions model={model} draft={draft} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.5 },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
