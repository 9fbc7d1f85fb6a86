import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sha256 } from '../secret';

/** A public reply that is serialised and compressed once, and then sent many times. */
export class PreparedJson<Reply> {
  private constructor(
    readonly value: Reply,
    private readonly plain: Buffer,
    private readonly gzipped: Buffer,
    private readonly etag: string,
  ) {}

  static async of<Reply>(value: Reply): Promise<PreparedJson<Reply>> {
    const text = JSON.stringify(value);
    return new PreparedJson(value, Buffer.from(text), await promisify(gzip)(text), `W/"${sha256(text)}"`);
  }

  /** Sets the reply's headers and gives its body: nothing if the caller's copy is current. */
  bodyFor({ headers }: FastifyRequest, reply: FastifyReply): Buffer | string {
    reply.headers({ etag: this.etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(this.etag)) {
      reply.code(304);
      return '';
    }
    reply.type('application/json; charset=utf-8');
    if (!headers['accept-encoding']?.includes('gzip')) return this.plain;
    reply.header('content-encoding', 'gzip');
    return this.gzipped;
  }
}
