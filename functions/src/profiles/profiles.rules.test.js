import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();

describe.each(['consents/asha', 'stagedPhotos/asha', 'uploads/upload1', 'photoDeletions/photo1'])(
  'the server-only document %s',
  path => {
    beforeEach(async () => {
      await seedMember('asha');
      await seedDocuments({ [path]: { userId: 'asha' } });
    });

    test('cannot be read by the member that it is about', async () => {
      await expect(getDoc(doc(getDatabase('asha'), path))).rejects.toMatchObject({
        code: 'permission-denied',
      });
    });

    test('cannot be written by the member that it is about', async () => {
      await expect(
        setDoc(doc(getDatabase('asha'), path), { userId: 'asha' })
      ).rejects.toMatchObject({ code: 'permission-denied' });
    });
  }
);
