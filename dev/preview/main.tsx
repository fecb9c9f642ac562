import '@fontsource-variable/inter/index.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { applyFontScale } from './previewFontScale';
import { keepFocusOnScroll } from './previewKeyboard';
import { createPreviewServices } from './previewServices';

const query = new URLSearchParams(window.location.search);

keepFocusOnScroll();
if (query.has('largeText')) {
  applyFontScale(2);
}

const services = await createPreviewServices(query);

const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(<App services={services} />);
