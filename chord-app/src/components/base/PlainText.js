// For text that is only read. Phones have nothing lighter than the Text.
export { Text as default } from 'react-native';
