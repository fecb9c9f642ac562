import '@fontsource-variable/inter/index.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { keepFocusOnScroll } from './previewKeyboard';
import { createPreviewServices } from './previewServices';

keepFocusOnScroll();

const services = await createPreviewServices(new URLSearchParams(window.location.search));

const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(<App services={services} />);
