export { default as Markdown } from 'react-native-markdown-display';
