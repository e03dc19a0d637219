import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ApiSchemas } from '../../types/apiOperations';
import { showErrorToast } from '../../utils/showErrorToast';
import { AppText, Button, Card, Sheet } from '../ui';

interface UploadLinkSheetProps {
  link: ApiSchemas['UploadLink'];
  isOpen: boolean;
  onClose: () => void;
}

export function UploadLinkSheet({ link, isOpen, onClose }: UploadLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const steps = [
    {
      instruction: t('editor.link.open'),
      value: link.pageUrl.replace(/^https?:\/\//, ''),
      variant: 'subheading',
    },
    { instruction: t('editor.link.enterCode'), value: link.code, variant: 'title' },
  ] as const;
  return (
    <Sheet title={t('editor.file.fromComputer')} isOpen={isOpen} onClose={onClose}>
      <Card>
        {steps.map(({ instruction, value, variant }) => (
          <View key={value}>
            <AppText color="textSecondary">{instruction}</AppText>
            <AppText variant={variant} selectable maxFontSizeMultiplier={1.1}>
              {value}
            </AppText>
          </View>
        ))}
        <AppText color="textSecondary">{t('editor.link.drop')}</AppText>
      </Card>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('editor.link.share')}
        onPress={() => Share.share({ message: link.url }).catch(showErrorToast)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('editor.link.expiry', { time: formatDate(link.expiresAt, 'p') })}
      </AppText>
    </Sheet>
  );
}
