// Import this first in a test, with mock-media, to put the doubles in place of every native library that export uses.
jest.mock('expo-print', () => jest.requireActual('@/testing/doubles/print'));
jest.mock('expo-sharing', () => jest.requireActual('@/testing/doubles/sharing'));
jest.mock('react-native-view-shot', () => jest.requireActual('@/testing/doubles/view-shot'));
jest.mock('expo-asset', () => jest.requireActual('@/testing/doubles/asset'));

// Metro gives each font a number of its own, where Jest would give them all the same.
jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 101 }));
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({ Inter_600SemiBold: 102 }));
jest.mock('@expo-google-fonts/noto-sans-devanagari/400Regular', () => ({ NotoSansDevanagari_400Regular: 103 }));
jest.mock('@expo-google-fonts/noto-sans-devanagari/600SemiBold', () => ({ NotoSansDevanagari_600SemiBold: 104 }));
