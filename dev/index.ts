import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/app/app-root';

import { mountControls } from './controls';
import { createPreviewServices } from './stand-ins';

const services = createPreviewServices();

// Selects Japanese glyph forms, as the phone build does.
document.documentElement.lang = 'ja';
mountControls();
registerRootComponent(() => createElement(AppRoot, { services }));
