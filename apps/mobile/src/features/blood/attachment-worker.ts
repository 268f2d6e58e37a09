import { ATTACHMENT_FIELD } from '@recovery/contract/rules';
import type { Database } from '@/db/database';
import type { Api } from '@/platform/api';
import { unlessNotFound } from '@/platform/api/api-error';
import { formPart } from '@/platform/attachment-files/form-part';
import type { Worker } from '@/platform/durable-queue';
import { attachmentWithId, markUploaded, unsentAttachmentIds } from './panel-store';

/**
 * Makes the server match the device: a file that is here is uploaded, and one that is gone is
 * deleted. Its id is also its key there, so both are safe to repeat after a lost reply.
 */
export function attachmentWorker(db: Database, api: Api, onSettled: () => void): Worker {
  return {
    onSettled,
    outstanding: () => unsentAttachmentIds(db),
    async run(id, signal) {
      const stored = await attachmentWithId(db, id);
      if (!stored) {
        return api.call('deleteAttachment', { params: { key: id }, signal }).catch(unlessNotFound);
      }
      if (stored.attachmentKey) return;
      const body = new FormData();
      body.append(ATTACHMENT_FIELD, formPart(stored.file));
      const reply = await api.call('uploadAttachment', { query: { uploadId: id }, body, signal });
      await markUploaded(db, id, reply.attachmentKey);
    },
  };
}
