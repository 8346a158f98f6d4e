import { createSmallPack } from '@/test/fixtures/small-pack';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { loadPacks } from './packs';

test('an archive that does not match its checksum is rejected at start-up', async () => {
  const { release } = await createSmallPack('tl', 'v1');
  const directory = createTemporaryDirectory({
    'manifest.json': JSON.stringify([release]),
    'tl-v1.db.gz': 'truncated',
  });
  await expect(loadPacks(directory)).rejects.toThrow('tl-v1.db.gz does not match its checksum');
});
