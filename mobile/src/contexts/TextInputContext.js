import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The component that text fields render. A sheet provides one that moves it above the keyboard. */
export const TextInputContext = createContext({ Input: TextInput });
