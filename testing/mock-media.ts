// Import this first in a test, to put the doubles in place of every native library that import uses.
jest.mock('expo-file-system', () => jest.requireActual('@/testing/doubles/file-system'));
jest.mock('expo-image-picker', () => jest.requireActual('@/testing/doubles/pickers'));
jest.mock('expo-document-picker', () => jest.requireActual('@/testing/doubles/pickers'));
jest.mock('expo-image', () => jest.requireActual('@/testing/doubles/expo-image'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/doubles/image-manipulator'));
jest.mock('react-native-pdf-thumbnail', () => jest.requireActual('@/testing/doubles/pdf-thumbnail'));
