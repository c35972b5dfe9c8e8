import { QueryClient } from '@tanstack/react-query';

import { removeCachedMember } from './removeCachedMember';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

test('removes the member from every page of a list', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['listMembers'], {
    pages: [{ items: [{ userId: 'asha' }] }, { items: [{ userId: 'rohan' }] }],
  });

  removeCachedMember(queryClient, 'rohan');

  expect(queryClient.getQueryData(['listMembers']).pages).toEqual([
    { items: [{ userId: 'asha' }] },
    { items: [] },
  ]);
});

test('leaves a paged query without items unchanged', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['findSacredCards'], { pages: [{ placeCount: 1 }] });

  removeCachedMember(queryClient, 'rohan');

  expect(queryClient.getQueryData(['findSacredCards'])).toEqual({ pages: [{ placeCount: 1 }] });
});
