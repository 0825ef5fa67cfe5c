import {format} from 'node:util';

/** react-native-draggable-flatlist passes dependency arrays to Reanimated's hooks. */
const LIBRARY_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  const message = format(...values);
  if (!message.startsWith(LIBRARY_WARNING)) {
    consoleMessages.push(message);
  }
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(() => {
  const messages = [...new Set(consoleMessages.splice(0))];
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
