import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ProviderName } from '../../hooks/account/useSignInProviders';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, createThemedStyles, Icon, radii, spacing, useTheme } from '../ui';

export const PROVIDER_BUTTON_HEIGHT = 54;

interface ProviderButtonProps {
  provider: ProviderName;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Each provider prescribes its button's colours, so this is not a variant of `Button`. */
export function ProviderButton({
  provider,
  isLoading,
  isDisabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t(`account.signIn.providers.${provider}`);
  const color = provider === 'apple' ? 'surface' : 'text';
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[provider]]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={`logo-${provider}`} color={color} />
      )}
      <AppText variant="subheading" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: PROVIDER_BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  apple: { backgroundColor: colors.text },
  google: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1 },
}));
