import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { Dependencies } from '../dependencies.ts';
import { TV_PAGE_PATH } from '../rules/cast.ts';

/** Serves the built TV page, if RECEIVER_DIRECTORY is set. */
export function createTvPageRouter({ config }: Dependencies): Router {
  const router = Router();
  if (!config.RECEIVER_DIRECTORY) return router;

  const policy = contentSecurityPolicy({
    directives: {
      scriptSrc: ["'self'", 'https://www.gstatic.com'],
      // Older TV browsers do not count a WebSocket to the page's host as 'self',
      // and Google's Cast framework opens one to the device.
      connectSrc: ["'self'", 'ws:', 'wss:'],
      // A development server on the local network has no certificate.
      upgradeInsecureRequests: null,
    },
  });
  return router.use(TV_PAGE_PATH, policy, express.static(config.RECEIVER_DIRECTORY));
}
