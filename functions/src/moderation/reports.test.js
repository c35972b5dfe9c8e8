import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { fileReport } from '@toran/dev/fixtures/verification';
import { beforeEach, describe, expect, test } from 'vitest';

const backend = useTestBackend();
let moderator;
let reporter;
let target;

beforeEach(async () => {
  await backend.db.recursiveDelete(backend.db.collection('reports'));
  [moderator, reporter, target] = await Promise.all([
    backend.createModerator(),
    backend.createMember({ firstName: 'Priya' }),
    backend.createMember({ firstName: 'Vikram', bio: 'Investor.' }),
  ]);
});

const createReport = overrides => fileReport(backend, { reporter, target, ...overrides });
const getReport = reportId => backend.callOperation(moderator, 'getReport', { reportId });
const resolveReport = (reportId, input = { resolution: 'dismiss' }, account = moderator) =>
  backend.callOperation(account, 'resolveReport', { reportId, ...input });
const listReasons = async isResolved =>
  (await backend.callOperation(moderator, 'listReports', { isResolved })).items.map(
    item => item.reason
  );
const exportAccount = ({ userId }) =>
  backend.lifecycle.exportAccountData(backend.context, { userId });

describe('listReports', () => {
  test('lists open reports oldest first', async () => {
    await createReport({ reason: 'fake_profile' });
    backend.clock.advanceTime(1000);
    await createReport({ reason: 'harassment' });

    expect(await listReasons(false)).toEqual(['fake_profile', 'harassment']);
  });

  test('moves a resolved report to the resolved list', async () => {
    await createReport({ reason: 'fake_profile' });

    await resolveReport(await createReport({ reason: 'other' }));

    expect([await listReasons(false), await listReasons(true)]).toEqual([
      ['fake_profile'],
      ['other'],
    ]);
  });
});

describe('getReport', () => {
  test('returns the evidence and the history of the reported account', async () => {
    await resolveReport(await createReport({ reason: 'fake_profile' }));
    backend.clock.advanceTime(1000);
    const messages = [{ senderId: target.userId, body: 'Send me £500', sentAt: 1 }];

    const report = await getReport(await createReport({ source: 'chat', messages }));

    expect(report).toMatchObject({
      messages: [{ body: 'Send me £500' }],
      reporter: { firstName: 'Priya' },
      target: { firstName: 'Vikram', reports: [{ status: 'open' }, { status: 'dismissed' }] },
    });
  });

  test('keeps the bio as it was when reported', async () => {
    const reportId = await createReport();

    await backend.updateMember(target, { bio: 'Teacher.' });

    expect((await getReport(reportId)).profileSnapshot.bio).toBe('Investor.');
  });

  test('audits the view', async () => {
    const reportId = await createReport();

    await getReport(reportId);

    expect(await backend.listDocuments('auditLog', { targetId: reportId })).toMatchObject([
      { action: 'reportViewed', actorId: moderator.userId },
    ]);
  });
});

describe('resolveReport', () => {
  test('suspends the reported account', async () => {
    const reportId = await createReport();

    await resolveReport(reportId, { resolution: 'suspend', reason: 'harassment', note: '' });

    expect(await getReport(reportId)).toMatchObject({
      status: 'actioned',
      target: { status: 'suspended', suspensionReason: 'harassment' },
    });
  });

  test('removes the chosen photo', async () => {
    const reportId = await createReport();

    await resolveReport(reportId, {
      resolution: 'removePhoto',
      photoId: target.profile.photos[0].id,
      reason: 'inappropriate_photo',
    });

    expect(await getReport(reportId)).toMatchObject({ status: 'actioned', target: { photos: [] } });
  });

  test('leaves the report open if the photo is already gone', async () => {
    const reportId = await createReport();
    const input = { resolution: 'removePhoto', photoId: 'missing', reason: 'inappropriate_photo' };

    await expect(resolveReport(reportId, input)).rejects.toMatchObject({
      code: 'PHOTO_ALREADY_REMOVED',
    });
    expect(await listReasons(false)).toEqual(['harassment']);
  });

  test('refuses a report that a colleague resolved', async () => {
    const reportId = await createReport();
    await resolveReport(reportId, { resolution: 'dismiss' }, await backend.createModerator());

    await expect(resolveReport(reportId)).rejects.toMatchObject({ code: 'REPORT_RESOLVED' });
  });

  test('writes one audit entry when the call is retried', async () => {
    const reportId = await createReport();

    await resolveReport(reportId);
    await resolveReport(reportId);

    expect(await backend.listDocuments('auditLog', { targetId: reportId })).toMatchObject([
      { action: 'reportDismissed' },
    ]);
  });

  test('sets the report to expire 90 days after it is resolved', async () => {
    const reportId = await createReport();

    await resolveReport(reportId);

    const { deleteAt, resolvedAt } = await backend.getDocument(`reports/${reportId}`);
    expect(deleteAt.toMillis() - resolvedAt).toBe(7_776_000_000);
  });
});

describe('privacy', () => {
  test('the export of the reported person names neither the reporter nor the report', async () => {
    const reportId = await createReport({ note: 'He asked for money' });
    await resolveReport(reportId, {
      resolution: 'suspend',
      reason: 'other',
      note: 'Reported by Priya',
    });

    const exportText = JSON.stringify(await exportAccount(target));

    expect(exportText).not.toMatch(
      new RegExp(`${reporter.userId}|${reportId}|Priya|asked for money`)
    );
  });

  test('the export of the reporter lists the report', async () => {
    await createReport({ note: 'Rude' });

    expect((await exportAccount(reporter)).reportsFiled).toEqual([
      {
        source: 'profile',
        reason: 'harassment',
        note: 'Rude',
        targetUserId: target.userId,
        createdAt: expect.any(Number),
      },
    ]);
  });

  test('the export of the reporter does not identify a Sacred Connect card', async () => {
    await createReport({ source: 'sacred' });

    expect((await exportAccount(reporter)).reportsFiled).toEqual([
      { source: 'sacred', reason: 'harassment', note: '', createdAt: expect.any(Number) },
    ]);
  });

  test('a report stays reviewable after the reported account is deleted', async () => {
    const reportId = await createReport();

    await backend.updateMember(target, { status: 'deleted' });
    await backend.lifecycle.deleteAccountData(backend.context, target);

    expect(await getReport(reportId)).toMatchObject({
      profileSnapshot: { firstName: 'Vikram' },
      target: { status: 'deleted', address: null },
    });
  });
});
