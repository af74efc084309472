import cors from 'cors';
import express from 'express';

import { listenOnLoopback } from './listenOnLoopback';
import { WEB_EXPORT_DIRECTORY } from './paths';
import { createPdfPrinter } from './pdfPrinter';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Gives the browser preview what a page cannot do itself, and serves the web export to tests. */
export async function startDevToolsService({ port, mailSink }) {
  const printer = createPdfPrinter();
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }));
  app.use(express.static(WEB_EXPORT_DIRECTORY));

  app.get('/sign-in-codes/latest', (request, response) => {
    response.json(mailSink.messages.findLast((message) => message.code) ?? null);
  });

  app.post('/pdf', express.json({ limit: '200mb' }), async (request, response) => {
    response.type('pdf').send(await printer.printToPdf(request.body.html, request.body.paper));
  });

  const server = await listenOnLoopback(app, port);
  return { url: server.url, stop: () => Promise.all([server.stop(), printer.stop()]) };
}
