import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../types/project';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Badge, Card, createThemedStyles, Icon, IconTile, radii, Row, spacing } from '../ui';
import { ProjectThumbnail } from './ProjectThumbnail';
import { StoredImage } from './StoredImage';

export function ProjectMediaGrid({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  if (project.media.length === 0) {
    return (
      <Card>
        <Row gap="md">
          <IconTile icon="camera-outline" tone="neutral" size={44} />
          <AppText variant="caption" color="textSecondary" style={styles.emptyText}>
            {t('projects.media.empty')}
          </AppText>
        </Row>
      </Card>
    );
  }

  return (
    <View style={styles.grid}>
      {project.media.map(({ id: mediaId, type, path, durationS }, index) => (
        <View key={mediaId} style={styles.cell}>
          <PressableScale
            aria-label={t(`projects.media.${type}`, { number: index + 1 })}
            onPress={() => navigation.navigate('ProjectMedia', { projectId: project.id, mediaId })}
            style={styles.tile}
          >
            {type === 'photo' ? (
              <StoredImage path={path} style={styles.image} />
            ) : (
              <View style={[styles.image, styles.video]}>
                {/* The project's picture is the poster, because a frame would take one video decoder for each tile. */}
                <ProjectThumbnail project={project} style={StyleSheet.absoluteFill} />
                <View style={styles.playButton}>
                  <Icon name="play" size={22} color="onOverlay" />
                </View>
                {durationS !== null && (
                  <View style={styles.duration}>
                    <Badge
                      tone="overlay"
                      label={t('projects.media.duration', { seconds: Math.round(durationS) })}
                    />
                  </View>
                )}
              </View>
            )}
          </PressableScale>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emptyText: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  image: { width: '100%', aspectRatio: 1 },
  video: { alignItems: 'center', justifyContent: 'center' },
  playButton: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.overlay },
  duration: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
