import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Tour } from '../../scene/Tour';
import {
  createThemedStyles,
  IconButton,
  radii,
  Row,
  SegmentedControl,
  shadows,
  spacing,
  type IconName,
} from '../ui';
import { FloorChips } from './FloorChips';
import { Joystick } from './Joystick';

/** A taller panel scrolls, so that the house stays visible. */
const MAX_PANEL_HEIGHT_FRACTION = 0.51;

export interface TourPanel {
  label: string;
  icon: IconName;
  content: ReactNode;
}

/** The controls at the bottom of a tour. At most one of `panels` is open, in place of joystick and floors. */
export function TourDock({ tour, panels }: { tour: Tour; panels: TourPanel[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useStore(tour.status, (status) => status.mode);
  const maxPanelHeight = useWindowDimensions().height * MAX_PANEL_HEIGHT_FRACTION;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.dock}>
      {openIndex === null && mode === 'walk' && (
        <View style={styles.joystick}>
          <Joystick tour={tour} />
        </View>
      )}
      {openIndex === null && <FloorChips tour={tour} />}
      <View style={styles.card}>
        {openIndex !== null && (
          <ScrollView
            key={openIndex}
            bounces={false}
            style={{ maxHeight: maxPanelHeight }}
            contentContainerStyle={styles.panel}
          >
            {panels[openIndex].content}
          </ScrollView>
        )}
        <Row gap="xs">
          <SegmentedControl
            label={t('tour.mode')}
            options={[
              { value: 'above', label: t('tour.above') },
              { value: 'walk', label: t('tour.walk') },
            ]}
            value={mode}
            onChange={(nextMode) => {
              setOpenIndex(null);
              tour.setMode(nextMode);
            }}
            style={styles.modes}
          />
          {panels.map(({ label, icon }, index) => (
            <IconButton
              key={label}
              icon={icon}
              label={index === openIndex ? t('tour.closePanel', { name: label }) : label}
              variant={index === openIndex ? 'primary' : 'surface'}
              onPress={() => setOpenIndex(index === openIndex ? null : index)}
            />
          ))}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  joystick: { alignSelf: 'flex-start', marginLeft: spacing.lg, marginBottom: spacing.xs },
  card: {
    flexShrink: 1,
    marginHorizontal: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  panel: { padding: spacing.sm, paddingBottom: spacing.lg },
  modes: { flex: 1 },
}));
