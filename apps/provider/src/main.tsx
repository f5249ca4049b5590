import { render } from 'preact';
import { follow } from './link';
import { Page } from './Page';

follow();
render(<Page />, document.body);
