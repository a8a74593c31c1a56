import { Platform } from 'react-native';

/**
 * When the system takes the fingers, iOS leaves a manual gesture running. Android is then part of the way through
 * ending it, and can crash if it is ended again.
 */
export const GESTURE_OUTLIVES_CANCEL = Platform.OS === 'ios';
