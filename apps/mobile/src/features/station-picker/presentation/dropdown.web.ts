import { lazy } from 'react';

// A separate chunk, because it includes lodash. It loads with the first screen
// that has a picker, so it is ready before the first tap.
const dropdownModule = import('react-native-element-dropdown');

export const Dropdown = lazy(async () => ({
  default: (await dropdownModule).Dropdown,
}));
