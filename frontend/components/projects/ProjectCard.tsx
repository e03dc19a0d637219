import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { Project } from '../../types/project';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Badge, Card, Icon, IconButton, Row, spacing } from '../ui';
import { ProjectOpenButtons } from './ProjectOpenButtons';
import { ProjectThumbnail } from './ProjectThumbnail';
import { ProjectSyncBadge } from './sync/ProjectSyncBadge';

export function ProjectCard({
  project,
  onOptions,
}: {
  project: Project;
  onOptions: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id: projectId, name, model, plotLabel, media } = project;
  const modelText = `${model.name} · ${model.company.name}`;
  const plotText = [plotLabel, formatDate(project.updatedAt)].filter(Boolean).join(' · ');

  return (
    <Card isPadded={false}>
      <PressableScale
        aria-label={`${name}, ${modelText}, ${plotText}`}
        pressedScale={0.99}
        onPress={() => navigation.navigate('Project', { projectId })}
      >
        <View>
          <ProjectThumbnail project={project} style={styles.picture} />
          <Row style={styles.badges}>
            {media.length > 0 && <Badge tone="overlay" icon="images" label={String(media.length)} />}
            {project.pool && <Badge tone="overlay" icon="water" label={t('projects.facts.pool')} />}
            <ProjectSyncBadge project={project} />
          </Row>
        </View>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText color="textSecondary" numberOfLines={2}>
            {modelText}
          </AppText>
          <Row gap="xs">
            <Icon
              name={plotLabel ? 'location-outline' : 'calendar-outline'}
              size={15}
              color="textSecondary"
            />
            <AppText variant="caption" color="textSecondary" style={styles.plot}>
              {plotText}
            </AppText>
          </Row>
        </View>
      </PressableScale>
      <View style={styles.actions}>
        <ProjectOpenButtons projectId={projectId} size="small" />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        variant="overlay"
        label={t('projects.options', { name })}
        onPress={onOptions}
        style={styles.options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 3 / 2 },
  badges: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md, flexWrap: 'wrap' },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  plot: { flex: 1 },
  actions: { padding: spacing.lg, paddingTop: spacing.md },
  options: { position: 'absolute', top: spacing.md, right: spacing.md },
});
