import { selectionAsync } from 'expo-haptics';

export const haptics = { tick: (): void => void selectionAsync() };
