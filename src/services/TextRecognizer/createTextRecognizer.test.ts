import {buildWords} from '@test/wordFactories';
import {createTextRecognizer} from './createTextRecognizer';

const URI = 'file:///screenshot.png';
const MEGABYTE = 1024 * 1024;

/** Creates an engine that, like Vision, reads the same `words` whatever the language and mode. */
function createWordRecognizer(words, imageInfo = {}) {
  return {
    getImageInfo: async () => ({
      width: 1100,
      height: 2400,
      byteCount: MEGABYTE,
      ...imageInfo,
    }),
    recognizeWords: jest.fn(async (_, {left, top, height, scale}) =>
      words
        .filter(
          word => word.top >= top && word.top + word.height <= top + height,
        )
        .map(word => ({
          text: word.text,
          left: (word.left - left) * scale,
          top: (word.top - top) * scale,
          width: word.width * scale,
          height: word.height * scale,
          confidence: 0.5,
        })),
    ),
  };
}

it('resolves each row of a very tall image once', async () => {
  const rows = Array.from({length: 80}, (_, index) => `${index + 1}% Hotels`);
  const words = rows.flatMap((row, index) =>
    buildWords(row, 200, 50 + index * 120),
  );
  const engine = createWordRecognizer(words, {height: 10_000});

  await expect(createTextRecognizer(engine).recognize(URI)).resolves.toEqual(
    rows,
  );
});

it('resolves no lines for an image without text', async () => {
  const engine = createWordRecognizer([]);

  await expect(createTextRecognizer(engine).recognize(URI)).resolves.toEqual(
    [],
  );
});

it('accepts an image of exactly 20 MB', async () => {
  const engine = createWordRecognizer(buildWords('Taxi 3%', 200, 300), {
    byteCount: 20 * MEGABYTE,
  });

  await expect(createTextRecognizer(engine).recognize(URI)).resolves.toEqual([
    'Taxi 3%',
  ]);
});

it('rejects a larger image without decoding it', async () => {
  const engine = createWordRecognizer([], {byteCount: 20 * MEGABYTE + 1});

  await expect(createTextRecognizer(engine).recognize(URI)).rejects.toThrow(
    'exceeds',
  );
  expect(engine.recognizeWords).not.toHaveBeenCalled();
});

it('rejects when the engine cannot decode the image', async () => {
  const engine = createWordRecognizer([]);
  engine.recognizeWords.mockRejectedValue(new Error('Cannot decode'));

  await expect(createTextRecognizer(engine).recognize(URI)).rejects.toThrow(
    'Cannot decode',
  );
});

it('starts no pass after an abort', async () => {
  const controller = new AbortController();
  const engine = createWordRecognizer([]);
  engine.recognizeWords.mockImplementation(async () => {
    controller.abort();
    return [];
  });

  await expect(
    createTextRecognizer(engine).recognize(URI, controller.signal),
  ).rejects.toThrow('aborted');
  expect(engine.recognizeWords).toHaveBeenCalledTimes(1);
});
