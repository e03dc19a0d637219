import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useFileUri } from '../../hooks/useFileUri';
import type { ProjectMedia } from '../../types/project';
import { VideoPreview } from '../capture/VideoPreview';
import { createThemedStyles, IconButton, spacing } from '../ui';
import { StoredImage } from './StoredImage';

interface MediaPagerProps {
  media: ProjectMedia[];
  /** The page that opens first; afterwards, the value last given to `onIndexChange`. */
  index: number;
  onIndexChange: (index: number) => void;
}

function StoredVideo({ path }: Pick<ProjectMedia, 'path'>): ReactElement | null {
  const uri = useFileUri(path);
  return uri === undefined ? null : <VideoPreview uri={uri} />;
}

export function MediaPager({ media, index, onIndexChange }: MediaPagerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef<FlatList<ProjectMedia>>(null);
  const [initialIndex] = useState(index);

  function renderPage({ type, path }: ProjectMedia, pageIndex: number): ReactElement {
    return (
      <View aria-hidden={pageIndex !== index} style={{ width, height }}>
        {type === 'photo' && (
          <StoredImage
            path={path}
            contentFit="contain"
            label={t('projects.media.photo', { number: pageIndex + 1 })}
            style={styles.fill}
          />
        )}
        {/* Only the visible video has a player, so its sound stops when it is swiped away. */}
        {type === 'video' && pageIndex === index && <StoredVideo path={path} />}
      </View>
    );
  }

  return (
    <View
      style={[styles.fill, styles.pager]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={media}
        extraData={[index, height]}
        keyExtractor={({ id }) => id}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_data, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
        renderItem={({ item, index: pageIndex }) => renderPage(item, pageIndex)}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
      />
      {index > 0 && (
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t('projects.media.previous')}
          onPress={() => listRef.current?.scrollToIndex({ index: index - 1 })}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {index < media.length - 1 && (
        <IconButton
          icon="chevron-forward"
          variant="overlay"
          label={t('projects.media.next')}
          onPress={() => listRef.current?.scrollToIndex({ index: index + 1 })}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  pager: { justifyContent: 'center', backgroundColor: colors.mediaBackground },
  arrow: { position: 'absolute' },
  previous: { left: spacing.sm },
  next: { right: spacing.sm },
}));
