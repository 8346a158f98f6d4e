// The web APIs that pdf.js needs, in the implementations that React Native and Expo install on the phone.
import 'expo/virtual/streams';

import { AbortController } from 'abort-controller/dist/abort-controller';
import { DOMException } from 'expo/src/winter/DOMException';
import { URL, URLSearchParams } from 'expo/src/winter/url';

Object.assign(globalThis, { AbortController, DOMException, URL, URLSearchParams });
