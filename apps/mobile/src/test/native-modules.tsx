import 'react-native-gesture-handler/jestSetup';
import { View } from 'react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    animateToRegion = jest.fn();
    render = () => this.props.children;
  },
  Marker: ({ children }) => children,
  Polyline: () => null,
}));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => {}),
}));

// The dropdown opens only once it knows where it is.
jest
  .spyOn(View.prototype, 'measureInWindow')
  .mockImplementation((answer) => answer(0, 100, 300, 50));
