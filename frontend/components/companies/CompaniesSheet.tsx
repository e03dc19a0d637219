import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NearbyCompany } from '../../hooks/companies/useNearbyCompanies';
import { AppText, createThemedStyles, IconButton, OfflineBanner, radii, Row, shadows, spacing } from '../ui';
import { NearbyCompanyRow } from './NearbyCompanyRow';

interface CompaniesSheetProps {
  title: string;
  subtitle?: string;
  collapsedHeight: number;
  topInset: number;
  companies: NearbyCompany[];
  selectedId: string | undefined;
  /** Shown after the companies, or alone if there are none. */
  placeholder: ReactElement | null;
  onSelect: (companyId: string | null) => void;
  onOpen: (companyId: string) => void;
  onEndReached: () => void;
}

function SheetBackground({ style }: { style?: View['props']['style'] }): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function CompaniesSheet({
  title,
  subtitle,
  collapsedHeight,
  topInset,
  companies,
  selectedId,
  placeholder,
  onSelect,
  onOpen,
  onEndReached,
}: CompaniesSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleCompany(companyId: string): void {
    onSelect(companyId === selectedId ? null : companyId);
    sheetRef.current?.collapse();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={[collapsedHeight, '100%']}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <View style={styles.handle} />
      <Row style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" aria-live="polite">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          variant="neutral"
          label={t(isExpanded ? 'nearby.collapseList' : 'nearby.expandList')}
          onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        />
      </Row>
      <BottomSheetFlatList<NearbyCompany>
        data={companies}
        extraData={selectedId}
        keyExtractor={({ id }: NearbyCompany) => id}
        renderItem={({ item }: { item: NearbyCompany }) => (
          <NearbyCompanyRow
            company={item}
            isSelected={item.id === selectedId}
            onOpen={() => onOpen(item.id)}
            onSelect={() => toggleCompany(item.id)}
          />
        )}
        ListHeaderComponent={companies.length > 0 ? <OfflineBanner /> : null}
        ListFooterComponent={placeholder}
        onEndReached={onEndReached}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
