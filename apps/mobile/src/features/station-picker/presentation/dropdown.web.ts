import { lazy } from 'react';

// Home need not wait for it, and it brings all of lodash.
export const Dropdown = lazy(async () => ({
  default: (await import('react-native-element-dropdown')).Dropdown,
}));
