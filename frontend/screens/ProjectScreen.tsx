import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MissingProjectScreen } from '../components/projects/MissingProjectScreen';
import { ModelChangeNotice } from '../components/projects/ModelChangeNotice';
import { ProjectFacts } from '../components/projects/ProjectFacts';
import { ProjectMediaGrid } from '../components/projects/ProjectMediaGrid';
import { ProjectOpenButtons } from '../components/projects/ProjectOpenButtons';
import { ProjectOptionsSheet } from '../components/projects/ProjectOptionsSheet';
import { ProjectThumbnail } from '../components/projects/ProjectThumbnail';
import { ProjectSyncStatus } from '../components/projects/sync/ProjectSyncStatus';
import {
  AppText,
  HeroScreen,
  IconButton,
  ListGroup,
  ListRow,
  radii,
  RemoteImage,
  Section,
  spacing,
} from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import type { ScreenProps } from '../navigation/routes';
import { useProject } from '../stores/projectStore';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDate } = useFormatters();
  const project = useProject(route.params.projectId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  if (!project) return <MissingProjectScreen />;

  const { id: projectId, name, model } = project;
  const optionsButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('projects.options', { name })}
      onPress={() => setAreOptionsOpen(true)}
    />
  );
  return (
    <HeroScreen
      title={name}
      hero={<ProjectThumbnail project={project} style={StyleSheet.absoluteFill} />}
      trailing={optionsButton}
      footer={<ProjectOpenButtons projectId={projectId} />}
    >
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText color="textSecondary">
          {[project.plotLabel, t('projects.savedOn', { date: formatDate(project.updatedAt) })]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <ModelChangeNotice savedModel={model} />
      <ListGroup>
        <ListRow
          leading={
            <RemoteImage
              url={model.coverImage.thumbnailUrl}
              blurhash={model.coverImage.blurhash}
              style={styles.cover}
            />
          }
          title={model.name}
          subtitle={`${model.company.name} · ${formatArea(model.areaM2)}`}
          onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('projects.requestQuote')}
          onPress={() => navigation.navigate('RequestQuote', { modelId: model.id, projectId })}
        />
      </ListGroup>
      <ProjectSyncStatus project={project} />
      <Section title={t('projects.media.title')}>
        <ProjectMediaGrid project={project} />
      </Section>
      <Section title={t('projects.facts.title')}>
        <ProjectFacts project={project} />
      </Section>
      <ProjectOptionsSheet
        project={project}
        isOpen={areOptionsOpen}
        onOpenChange={setAreOptionsOpen}
        onDeleted={navigation.goBack}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  cover: { width: 64, height: 48, borderRadius: radii.sm },
});
