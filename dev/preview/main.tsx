import './preview.css';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../src/app/App';
import { createPreviewServices } from './previewServices';

// `BottomSheetTextInput` calls this on blur, and react-native-web does not implement it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const services = await createPreviewServices(new URLSearchParams(window.location.search));

const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(<App services={services} />);
