import { preferredLanguage } from '@taxi/domain/tracking/languages';
import { render } from 'preact';
import { Page } from './Page';
import { loadTexts } from './texts';

void loadTexts(preferredLanguage(navigator.languages)).then((language) =>
  render(<Page firstLanguage={language} />, document.body),
);
