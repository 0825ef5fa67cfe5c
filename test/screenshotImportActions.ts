import type {CashbackCategory} from '@domain/category/category';
import {buildCards} from './factories';
import {createFakeServices} from './fakes/createFakeServices';
import {renderApp} from './renderApp';
import {pressButton} from './userActions';

type FakeServices = ReturnType<typeof createFakeServices>;

/** An image's lines, its pending recognition, or the reason that it is unreadable. */
type ImageContent = string[] | Promise<string[]> | Error;

/** Makes the next pick return one image for each of `images`. */
export function setPickedImages(
  {photoPicker, textRecognizer: {resultsByUri}}: FakeServices,
  images: ImageContent[],
) {
  const uris = images.map(content => {
    const uri = `file:///screenshot-${resultsByUri.size + 1}.png`;
    resultsByUri.set(uri, content);
    return uri;
  });
  photoPicker.result = {status: 'picked', uris};
}

/** Starts an import from the detail screen of "Everyday". The other card is "Salary". */
export async function startImport(
  pick: ImageContent[] | FakeServices['photoPicker']['result'],
  categories: CashbackCategory[] = [],
) {
  const services = createFakeServices();
  if (Array.isArray(pick)) {
    setPickedImages(services, pick);
  } else {
    services.photoPicker.result = pick;
  }
  const app = await renderApp(
    {cards: buildCards('Everyday', 'Salary'), categories},
    services,
  );
  await pressButton(/^Everyday/);
  await pressButton('Import from screenshot');
  return app;
}
