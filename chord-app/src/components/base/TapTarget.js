// For a control that is only ever tapped. Phones have nothing lighter than the Pressable.
export { default } from './PressTarget';
