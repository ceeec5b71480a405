import { configure } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

configure({ asyncUtilTimeout: 10_000 });
