import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** The input component that text fields render. A sheet provides its own, which raises it above the keyboard. */
export const TextInputContext = createContext<TextInputComponent>(TextInput);
