import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from './useTheme';

type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export const IsInsideSheetContext = createContext(false);

/** Raises its sheet above the keyboard. */
const SheetTextInput = BottomSheetTextInput as ComponentType<AppTextInputProps>;

export function AppTextInput(props: AppTextInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputProps = {
    placeholderTextColor: colors.placeholder,
    // The number pads of iOS have no return key. Given a label, it adds a button above them.
    ...(Platform.OS === 'ios' && { inputAccessoryViewButtonLabel: t('common.done') }),
    ...props,
  };
  return use(IsInsideSheetContext) ? <SheetTextInput {...inputProps} /> : <TextInput {...inputProps} />;
}
