import fc from 'fast-check';
import { startApp } from '../../../../dev/testing/testApp';
import { MAX_WEBHOOK_IDLE_MS } from '../../../model/limits';
import {
  enableWebhook,
  formatRequest,
  listStatuses,
  sendPieces,
} from './webhookHarness';

it('answers any bytes with a documented status, and then closes and leaves no timer', async () => {
  const app = await startApp();
  const { token } = await enableWebhook(app);
  const validRequest = Buffer.from(
    formatRequest(
      'POST /hook',
      [
        `Authorization: Bearer ${token}`,
        'Transfer-Encoding: chunked',
        'Content-Type: application/json',
      ],
      '2\r\n{}\r\n0\r\n\r\n',
    ),
  );
  const indexArbitrary = fc.nat(validRequest.length);
  const pieceArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.constant(validRequest),
    fc
      .tuple(indexArbitrary, indexArbitrary)
      .map(([start, end]) => validRequest.subarray(start, end)),
    fc
      .tuple(indexArbitrary, fc.uint8Array({ maxLength: 3 }))
      .map(([index, bytes]) =>
        Buffer.concat([
          validRequest.subarray(0, index),
          bytes,
          validRequest.subarray(index + 1),
        ]),
      ),
  );
  const timerCount = app.platform.clock.getTimerCount();
  await fc.assert(
    fc.asyncProperty(
      fc.array(pieceArbitrary, { maxLength: 4 }),
      async pieces => {
        const client = await sendPieces(app, ...pieces);
        await app.platform.clock.advance(MAX_WEBHOOK_IDLE_MS);
        expect(listStatuses(client.receivedText).join()).toMatch(
          /^(202,)*(202|400|401|404|408)(,\d+)*$/,
        );
        expect(listStatuses(client.receivedText)).not.toContain(503);
        expect([client.isClosed, app.platform.clock.getTimerCount()]).toEqual([
          true,
          timerCount,
        ]);
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});
