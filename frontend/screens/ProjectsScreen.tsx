import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProjectCard } from '../components/projects/ProjectCard';
import { ProjectOptionsSheet } from '../components/projects/ProjectOptionsSheet';
import { ProjectsSyncNotice } from '../components/projects/sync/ProjectsSyncNotice';
import { Button, EmptyState, ErrorState, LargeHeader, Notice, Screen, spacing } from '../components/ui';
import { useDeviceAdapters } from '../contexts/DeviceAdaptersContext';
import { useIncomingProjectCount } from '../hooks/projects/useSyncStatus';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { loadProjects } from '../services/projects/projectTransaction';
import { refreshProjects } from '../services/sync/startProjectSync';
import { useProjects, useProjectStore } from '../stores/projectStore';
import type { Project } from '../types/project';

// Projects are read before the first screen renders, so this screen has no loading state.
export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDeviceAdapters();
  const { status, unreadableIds } = useProjectStore();
  const projects = useProjects();
  // The project outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [options, setOptions] = useState<{ project: Project; isOpen: boolean } | null>(null);
  const incomingCount = useIncomingProjectCount();
  const refreshProps = usePullToRefresh(refreshProjects);
  useFocusEffect(useCallback(() => void refreshProjects(), []));
  const isEmpty = projects.length + incomingCount === 0;

  function renderContent(): ReactElement {
    if (status === 'failed') return <ErrorState error={null} onRetry={() => void loadProjects(files)} />;
    if (isEmpty) {
      return (
        <EmptyState
          hasPictures
          icon="cube"
          title={t('projects.emptyTitle')}
          message={t('projects.emptyMessage')}
        >
          <Button
            label={t('catalog.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
          />
        </EmptyState>
      );
    }
    return (
      <FlashList
        {...refreshProps}
        data={projects}
        ListHeaderComponent={ProjectsSyncNotice}
        keyExtractor={({ id }) => id}
        // A newly saved project goes to the top and must be visible there.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: project }) => (
          <View style={styles.item}>
            <ProjectCard project={project} onOptions={() => setOptions({ project, isOpen: true })} />
          </View>
        )}
      />
    );
  }

  return (
    <Screen isScrollable={isEmpty} header={<LargeHeader title={t('projects.title')} />}>
      {unreadableIds.length > 0 && (
        <Notice
          tone="warning"
          message={t('projects.unreadable', { count: unreadableIds.length })}
          style={projects.length > 0 && styles.notice}
        />
      )}
      {renderContent()}
      {options && (
        <ProjectOptionsSheet {...options} onOpenChange={(isOpen) => setOptions({ ...options, isOpen })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
