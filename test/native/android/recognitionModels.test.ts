import path from 'node:path';

import {planPagePasses} from '@domain/screenshot/recognition/planPagePasses';
import {listFiles} from '../projectFiles';
import {SOURCE_DIRECTORY} from './androidProject';

describe('Android recognition models', () => {
  it('bundles a model for each language that a pass requests', () => {
    const passes = planPagePasses({width: 1080, height: 2400});
    const modelPaths = listFiles(
      `${SOURCE_DIRECTORY}/main/assets/tessdata`,
      /\.traineddata$/,
    );

    expect(
      new Set(modelPaths.map(filePath => path.parse(filePath).name)),
    ).toEqual(new Set(passes.map(pass => pass.language)));
  });
});
