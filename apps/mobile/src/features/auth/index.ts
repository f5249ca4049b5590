export { LanguageChoice } from './LanguageChoice';
export { WelcomeLayout } from './WelcomeLayout';
