import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NearbyCompany } from '../../hooks/companies/useNearbyCompanies';
import { CompanyLogo } from '../catalog/CompanyLogo';
import { PressableScale } from '../interactive/PressableScale';
import {
  AppText,
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  shadows,
  Skeleton,
  spacing,
} from '../ui';
import { CompanyModelStrip } from './CompanyModelStrip';

const LOGO_SIZE = 52;

interface NearbyCompanyRowProps {
  company: NearbyCompany;
  isSelected: boolean;
  onOpen: () => void;
  onSelect: () => void;
}

export function NearbyCompanyRow({
  company,
  isSelected,
  onOpen,
  onSelect,
}: NearbyCompanyRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const modelCountText = t('nearby.modelCount', { count: company.modelCount });
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <PressableScale
        aria-label={`${company.name}, ${modelCountText}`}
        pressedScale={0.98}
        onPress={onOpen}
        style={styles.summary}
      >
        <Row gap="md" style={styles.heading}>
          <CompanyLogo logoUrl={company.logoUrl} size={LOGO_SIZE} />
          <View style={styles.texts}>
            <AppText variant="subheading" numberOfLines={2}>
              {company.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {`${modelCountText} · ${company.serviceRegions.map(({ adminName }) => adminName).join(', ')}`}
            </AppText>
          </View>
        </Row>
        {company.modelCount > 0 && (
          <CompanyModelStrip companyId={company.id} modelCount={company.modelCount} />
        )}
      </PressableScale>
      <IconButton
        icon={isSelected ? 'map' : 'map-outline'}
        variant={isSelected ? 'primary' : 'tinted'}
        label={t('nearby.showArea', { name: company.name })}
        onPress={onSelect}
        style={styles.areaButton}
      />
    </View>
  );
}

export function NearbyCompanyRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.card}>
      <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={radii.md} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  selected: { borderColor: colors.accent },
  summary: { gap: spacing.md },
  heading: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  areaButton: { position: 'absolute', top: spacing.lg, right: spacing.md },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { gap: spacing.sm },
}));
