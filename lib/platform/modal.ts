import { Platform } from 'react-native';

/** iOS shows one modal at a time and takes a moment to remove it; `onDismiss` says when it has. */
export const MODAL_CLOSES_LATE = Platform.OS === 'ios';
