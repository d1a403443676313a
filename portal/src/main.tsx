import './platform/configureZod';
import '@fontsource-variable/inter/wght.css';
import './kit/tokens.css';
import './kit/base.css';
import { render } from 'preact';
import { App } from './App';
import { arrival } from './link/headStart';
import { followHistory } from './link/place';
import { beginVisit } from './link/visit';

const root = document.getElementById('root');
if (root) render(<App visit={arrival && beginVisit(arrival)} />, root);
followHistory();
