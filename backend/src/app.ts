import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAdminRouter } from './admin/adminRouter.ts';
import type { Dependencies } from './dependencies.ts';
import { API_PREFIX, createApiRouter } from './http/apiRouter.ts';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.ts';
import { createRateLimiter } from './middleware/rateLimiter.ts';
import { createRequestLogger } from './middleware/requestLogger.ts';
import { servePageAssets } from './pages/renderPage.ts';
import { apiRoutes } from './routes/apiRoutes.ts';
import { createFilesRouter } from './routes/filesRouter.ts';
import { createHealthRouter } from './routes/healthRouter.ts';
import { createTvPageRouter } from './routes/tvPageRouter.ts';
import { createUploadPageRouter } from './routes/uploadPageRouter.ts';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // HSTS already upgrades requests, and this directive breaks the pages on a local network without TLS.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  app.use(cors({ origin: config.CORS_ORIGINS.includes('*') ? '*' : config.CORS_ORIGINS, maxAge: 600 }));
  app.use(createRateLimiter(config.REQUESTS_PER_MINUTE));
  app.use(compression());
  app.use(express.json({ limit: '1mb' }));

  app.use(createHealthRouter(dependencies));
  app.use(createFilesRouter(dependencies));
  app.use(createTvPageRouter(dependencies));
  app.use(API_PREFIX, createApiRouter(apiRoutes, dependencies));
  app.use('/admin', createAdminRouter(dependencies));
  app.use('/upload', createUploadPageRouter(dependencies));
  app.use('/static', servePageAssets);

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
