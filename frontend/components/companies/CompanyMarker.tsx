import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NearbyCompany } from '../../hooks/companies/useNearbyCompanies';
import { CompanyLogo } from '../catalog/CompanyLogo';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, createThemedStyles, radii, shadows, spacing } from '../ui';

const MAX_LOGO_COUNT = 3;
const LOGO_SIZE = 34;
const POINTER_SIZE = 12;

interface CompanyMarkerProps {
  /** The companies that share one region, and would otherwise cover each other. */
  companies: NearbyCompany[];
  selectedId: string | undefined;
  onSelect: (companyId: string) => void;
}

export function CompanyMarker({ companies, selectedId, onSelect }: CompanyMarkerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hiddenCount = companies.length - MAX_LOGO_COUNT;
  return (
    <View style={styles.marker}>
      <View style={styles.pointer} />
      {companies.slice(0, MAX_LOGO_COUNT).map((company) => (
        <PressableScale
          key={company.id}
          aria-label={t('nearby.marker', { name: company.name })}
          onPress={() => onSelect(company.id)}
          style={[styles.logo, company.id === selectedId && styles.selected]}
        >
          <CompanyLogo logoUrl={company.logoUrl} size={LOGO_SIZE} />
        </PressableScale>
      ))}
      {hiddenCount > 0 && <AppText variant="label" style={styles.count}>{`+${hiddenCount}`}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  pointer: {
    position: 'absolute',
    left: '50%',
    bottom: -POINTER_SIZE / 2 + 1,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginLeft: -POINTER_SIZE / 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  logo: { padding: 3, borderRadius: radii.md, borderWidth: 2, borderColor: colors.transparent },
  selected: { borderColor: colors.accent },
  count: { paddingRight: spacing.sm },
}));
