import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { readSettings, serverSettings } from '../../server/settings.js';
import { newPhone, ok, startBayana } from '../support/index.js';

const bayana = await startBayana();
after(() => bayana.close());
const owner = await bayana.signIn();

test('a client that offers HTTP/2, as Java does, is answered in HTTP/1.1', async () => {
  async function offering(method, path, body) {
    const headers = {
      connection: 'Upgrade, HTTP2-Settings',
      upgrade: 'h2c',
      'http2-settings': '',
    };
    const sent = request(bayana.url + path, { method, headers }).end(
      JSON.stringify(body),
    );
    const [response] = await once(sent, 'response');
    assert.ok(response.statusCode < 300, `${response.statusCode} for ${path}`);
    return json(response);
  }
  assert.equal((await offering('GET', '/health')).status, 'ok');
  const { expiresInS } = await offering('POST', '/auth/otp', {
    phone: newPhone(),
  });
  assert.equal(expiresInS, 300);
});

test('null in a body counts as left out', async () => {
  const campaign = await bayana.openCampaign(owner, {
    photoKeys: null,
    orgId: null,
    draft: null,
  });
  assert.deepEqual(campaign.photoKeys, []);
  const edited = await ok(
    owner.patch(`/campaigns/${campaign.id}`, { photoKeys: null }),
  );
  assert.deepEqual([edited.photoKeys, edited.edited], [[], false]);

  const donation = await bayana.donate(owner, campaign, {
    anonymous: null,
    message: null,
  });
  assert.equal(donation.anonymous, false);
  await ok(owner.post('/notifications/read', { ids: null }));
  assert.equal((await ok(owner.get('/notifications'))).unreadCount, 0);
});

test('a blank in a query counts as left out', async () => {
  const { id } = await bayana.openCampaign(owner);
  for (const path of [
    '/campaigns?category=&q=&region=&orgId=&featured=&cursor=&limit=',
    `/campaigns/${id}/ledger?after=&limit=`,
  ]) {
    assert.deepEqual(
      await ok(owner.get(path)),
      await ok(owner.get(path.split('?')[0])),
    );
  }
});

test('a length of time may be set in parts of a second', () => {
  const settings = readSettings({ ...bayana.env, RECHECK_AFTER_S: '0.5' }, [
    serverSettings,
  ]);
  assert.equal(settings.RECHECK_AFTER_S, 0.5);
});
