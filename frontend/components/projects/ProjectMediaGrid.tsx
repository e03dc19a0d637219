import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Project } from '../../types/project';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Card, createThemedStyles, Icon, IconTile, radii, Row, spacing } from '../ui';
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
                <Icon name="play-circle" size={36} color="onOverlay" />
                {durationS !== null && (
                  <AppText variant="caption" color="onOverlay" isTabular>
                    {t('projects.media.duration', { seconds: Math.round(durationS) })}
                  </AppText>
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
  video: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overlay },
}));
