import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import placePicture from '../assets/onboarding-1.jpg';
import sunPicture from '../assets/onboarding-2.jpg';
import quotePicture from '../assets/onboarding-3.jpg';
import { AppText, Button, createThemedStyles, radii, Row, Screen, spacing } from '../components/ui';
import { useBottomInset } from '../hooks/useBottomInset';
import { useWindowSizeKey } from '../hooks/useWindowSizeKey';
import { updateSettings } from '../stores/settingsStore';

const PAGES = [
  { name: 'place' as const, picture: placePicture },
  { name: 'sun' as const, picture: sunPicture },
  { name: 'quote' as const, picture: quotePicture },
];

function finishOnboarding(): void {
  updateSettings({ hasSeenOnboarding: true });
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const carouselRef = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const windowSizeKey = useWindowSizeKey();
  const isLastPage = pageIndex === PAGES.length - 1;
  return (
    <Screen isScrollable={false}>
      <Row isSpaced style={styles.header}>
        <AppText variant="heading">Sunplot</AppText>
        <Button variant="plain" size="small" label={t('onboarding.skip')} onPress={finishOnboarding} />
      </Row>
      <Carousel
        key={windowSizeKey}
        defaultIndex={pageIndex}
        ref={carouselRef}
        data={PAGES}
        loop={false}
        style={styles.carousel}
        onSnapToItem={setPageIndex}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== pageIndex} style={styles.page}>
            <Image source={item.picture} accessibilityLabel="" style={styles.picture} />
            <View style={styles.texts}>
              <AppText role="heading" variant="title">
                {t(`onboarding.${item.name}.title`)}
              </AppText>
              <AppText color="textSecondary">{t(`onboarding.${item.name}.message`)}</AppText>
            </View>
          </View>
        )}
      />
      <Row isSpaced style={[styles.footer, { marginBottom: bottomInset }]}>
        <Row
          accessible
          role="img"
          aria-label={t('onboarding.page', { number: pageIndex + 1, total: PAGES.length })}
        >
          {PAGES.map(({ name }, index) => (
            <View key={name} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </Row>
        <Button
          label={t(isLastPage ? 'onboarding.start' : 'common.continue')}
          onPress={isLastPage ? finishOnboarding : () => carouselRef.current?.next()}
          style={styles.next}
        />
      </Row>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  carousel: { flex: 1 },
  page: { flex: 1, gap: spacing.xl, paddingHorizontal: spacing.lg },
  picture: { flex: 1, borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  footer: { padding: spacing.xl },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeDot: { width: 24, backgroundColor: colors.accent },
  next: { minWidth: 170 },
}));
