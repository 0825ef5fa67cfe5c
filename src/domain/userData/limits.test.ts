import {isOverStorageLimit} from './limits';

const LIMIT_BYTES = 20 * 1024 * 1024;

it.each([
  ['a', 1],
  ['я', 2],
  ['€', 3],
  ['💳', 4],
])(
  'counts %j as %i bytes towards the storage limit',
  (character, byteCount) => {
    const padding = 'x'.repeat(LIMIT_BYTES - byteCount);

    expect(isOverStorageLimit([padding, character])).toBe(false);
    expect(isOverStorageLimit([padding, character, 'x'])).toBe(true);
  },
);
