import { promisify } from 'node:util';
import { z } from 'zod';
import { reason } from '#core/fields.js';
import { errors, field, orLeftOut } from '../http/index.js';
import { folderOf } from './files.js';
import { VERSIONS } from './images.js';
import { KINDS } from './prepare.js';
import { takenDown } from './refusals.js';
import { takeDown } from './takedown.js';
import { takeUpload } from './upload.js';

const FILE_HEADERS = {
  // A key's file never changes. No proxy may keep it, or it could not be taken down.
  'Cache-Control': 'private, max-age=31536000, immutable',
  // Just what a browser's own image and PDF viewers need.
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self'; object-src 'self'; style-src 'unsafe-inline'",
};

const fileRoute = (version, summary) => ({
  method: 'get',
  path: version ? `/media/:key/${version}` : '/media/:key',
  summary,
  access: 'public',
  produces: version ? `image/${VERSIONS[version].format}` : '*/*',
  async handle({ params: { key }, res }, { db, settings }) {
    const file = await db('media')
      .where({ id: key })
      .first('mime', 'takenDownAt');
    if (!file) throw errors.notFound();
    if (file.takenDownAt) throw takenDown();

    const mime = version ? this.produces : file.mime;
    await promisify(res.sendFile)
      .call(res, version ?? 'file', {
        root: folderOf(settings, key),
        acceptRanges: false,
        headers: {
          ...FILE_HEADERS,
          'Content-Type': mime,
          'Content-Disposition': `inline; filename="${key}.${mime.split('/')[1]}"`,
        },
      })
      .catch(error => {
        // A reader that scrolls on drops its request, which is no fault.
        if (error.code !== 'ECONNABORTED' && error.syscall !== 'write')
          throw error;
      });
  },
});

export const routes = [
  fileRoute('small', 'An image for a list: at most 480 px and 16 KB'),
  fileRoute('medium', 'An image for a screen: at most 1,024 px and 100 KB'),
  fileRoute(null, 'An uploaded image or PDF'),
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a photo or a receipt',
    access: 'user',
    query: z.object({ kind: orLeftOut(z.enum(Object.keys(KINDS)), 'photo') }),
    consumes: { 'multipart/form-data': z.object({ file: z.file() }) },
    status: 201,
    handle: takeUpload,
  },
  {
    method: 'post',
    path: '/staff/media/:key/takedown',
    summary: 'Erase a harmful file, which then answers 410',
    access: 'staff',
    body: z.object({ reason: field(reason) }),
    status: 204,
    handle: ({ params, body, user }, services) =>
      takeDown(services, { key: params.key, staff: user, reason: body.reason }),
  },
];
