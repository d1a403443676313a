import './platform/configureZod';
import '@fontsource-variable/inter/wght.css';
import './kit/tokens.css';
import './kit/base.css';
import { render } from 'preact';
import { App } from './App';
import { takeLinkAddress } from './link/address';
import { followHistory } from './link/place';
import { beginVisit } from './link/visit';

const address = takeLinkAddress();
const root = document.getElementById('root');
if (root) render(<App visit={address && isSecureContext ? beginVisit(address) : null} />, root);
followHistory();
