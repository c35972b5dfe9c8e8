import { once } from 'node:events';

import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createOpenProposal, getProposalCard } from '@toran/dev/fixtures/family';
import { HOUR_MS } from '@toran/domain/time';
import express from 'express';
import { afterAll, describe, expect, test } from 'vitest';

import { familyFeature } from './feature.js';

const backend = useTestBackend();
const server = express()
  .get('/:pageName', (request, response) =>
    familyFeature.pages[request.params.pageName].handleRequest(request, response, backend.context)
  )
  .listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => server.close());

function fetchPage(path, headers) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers });
}

describe('invite page', () => {
  test('shows the code and links to the app', async () => {
    const pageText = await (await fetchPage('/invite?code=k7qm4xtd')).text();

    expect(pageText).toContain('K7QM 4XTD');
    expect(pageText).toContain('href="toran://invite/K7QM4XTD"');
  });

  test('uses the browser’s language', async () => {
    const response = await fetchPage('/invite?code=K7QM4XTD', { 'Accept-Language': 'gu-IN' });

    expect(await response.text()).toContain('<html lang="gu">');
  });

  test('passes a selected language to the app', async () => {
    const response = await fetchPage('/invite?code=K7QM4XTD&lang=ta');

    expect(await response.text()).toContain('href="toran://invite/K7QM4XTD?lang=ta"');
  });

  test('passes neither the browser’s language nor an unsupported one to the app', async () => {
    const response = await fetchPage('/invite?code=K7QM4XTD&lang=xx', { 'Accept-Language': 'gu' });

    expect(await response.text()).toContain('href="toran://invite/K7QM4XTD"');
  });

  test('answers 404 to a malformed code without repeating it', async () => {
    const response = await fetchPage('/invite?code=<b>bold</b>');

    expect(response.status).toBe(404);
    expect(await response.text()).not.toContain('bold</b>');
  });
});

describe('proposal photo', () => {
  async function createPhotoScenario() {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    const { path } = scenario.candidate.profile.photos[0];
    await backend.objectStore.writeObject(`${path}/720.jpg`, Buffer.from('portrait'));
    const { photo } = await getProposalCard(backend, scenario.voters[0], scenario.proposalId);
    return { ...scenario, photoPath: `/proposalPhoto${new URL(photo.mediumUrl).search}` };
  }

  test('serves the primary photo to a voter', async () => {
    const { photoPath } = await createPhotoScenario();

    expect(await (await fetchPage(photoPath)).text()).toBe('portrait');
  });

  test('refuses a URL whose viewer was changed', async () => {
    const { photoPath, voters, seeker } = await createPhotoScenario();

    expect((await fetchPage(photoPath.replace(voters[0].userId, seeker.userId))).status).toBe(404);
  });

  test.each([
    [
      'the candidate pauses',
      ({ candidate }) => backend.updateMember(candidate, { isPaused: true }),
    ],
    [
      'the voter leaves',
      ({ voters, groupId }) => backend.callOperation(voters[0], 'leaveFamilyGroup', { groupId }),
    ],
    ['3 hours', () => backend.clock.advanceTime(3 * HOUR_MS)],
  ])('an issued URL stops working after %s', async (_description, applyChange) => {
    const scenario = await createPhotoScenario();

    await applyChange(scenario);

    expect((await fetchPage(scenario.photoPath)).status).toBe(404);
  });
});
