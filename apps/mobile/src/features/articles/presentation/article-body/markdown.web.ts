import { lazy } from 'react';

// Two screens use it, so the web build would otherwise load it with Home.
export const Markdown = lazy(() => import('react-native-markdown-display'));
