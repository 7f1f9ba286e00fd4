export { loadDemo as default } from '../support/demoScreens';
