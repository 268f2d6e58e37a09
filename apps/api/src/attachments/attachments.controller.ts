import { Controller, Inject, Req, Res } from '@nestjs/common';
import { routes, type RouteInput, type User } from '@recovery/contract';
import type { Request, Response } from 'express';
import pLimit from 'p-limit';
import { Member } from '../auth/auth.guard';
import { Endpoint, Input } from '../http/endpoint';
import { RateLimited } from '../rate-limit/rate-limited';
import { AttachmentsService } from './attachments.service';
import { receiveUpload, sendAttachment } from './upload';

@Controller()
export class AttachmentsController {
  /** A file is copied several times on its way to or from the database. */
  private readonly inTurn = pLimit(2);

  constructor(@Inject(AttachmentsService) private readonly attachments: AttachmentsService) {}

  @Endpoint(routes.uploadAttachment)
  @RateLimited()
  async upload(
    @Member() { id }: User,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ) {
    const attachment = await receiveUpload(id, request, response);
    await this.inTurn(() => this.attachments.store(id, attachment));
    return { attachmentKey: attachment.key };
  }

  @Endpoint(routes.attachment)
  @RateLimited()
  async download(
    @Member() { id }: User,
    @Input() { params }: RouteInput<'attachment'>,
    @Res() response: Response,
  ) {
    sendAttachment(response, await this.inTurn(() => this.attachments.find(id, params.key)));
  }

  @Endpoint(routes.deleteAttachment)
  delete(@Member() { id }: User, @Input() { params }: RouteInput<'deleteAttachment'>) {
    return this.attachments.delete(id, params.key);
  }
}
