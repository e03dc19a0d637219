import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { radii, spacing, typography } from './theme';
import { createThemedStyles } from './useTheme';

const MAX_SEARCH_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({
  label,
  maxLength = MAX_SEARCH_LENGTH,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={maxLength}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
