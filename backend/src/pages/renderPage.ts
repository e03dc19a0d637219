import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { type RequestHandler, type Response } from 'express';

// `<%= %>` escapes its value. `<%~ %>` does not, and is used only for other templates' output.
const templates = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

export function renderPage(response: Response, templateName: string, data: object = {}): void {
  response
    .set('Cache-Control', 'no-store')
    .send(templates.render(templateName, { ...response.locals, ...data }));
}

export const servePageAssets: RequestHandler = express.static(
  fileURLToPath(new URL('static', import.meta.url)),
);
