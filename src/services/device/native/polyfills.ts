// The globals that Hermes lacks. The entry point imports this module first.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// fontkit decodes ASCII, UTF-16 and Mac Roman, and creates a decoder when it is imported.
Object.assign(globalThis, { TextDecoder });
